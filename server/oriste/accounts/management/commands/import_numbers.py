import re
from argparse import ArgumentParser
from itertools import dropwhile
from pathlib import Path
from typing import Any

from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError
from django.db import transaction

from oriste.accounts.models import BusinessNumber
from oriste.accounts.numbers import assign_pending_numbers
from oriste.core.phone_numbers import parse_phone_number


def split_cells(line: str) -> list[str]:
    return [cell for cell in (text.strip(' "') for text in re.split(r"[,;\t]", line)) if cell]


def is_heading(cells: list[str]) -> bool:
    return not any(re.match(r"\W*\d", cell) or parse_phone_number(cell) for cell in cells)


def read_rows(path: Path) -> list[tuple[int, list[str]]]:
    """Returns the line number and cells of each row that follows the title and header lines."""
    try:
        lines = path.read_text(encoding="utf-8-sig").splitlines()
    except (OSError, UnicodeDecodeError) as error:
        raise CommandError(f"Cannot read {path} as UTF-8 text: {error}") from None
    rows = [(line_number, cells) for line_number, line in enumerate(lines, start=1) if (cells := split_cells(line))]
    return list(dropwhile(lambda row: is_heading(row[1]), rows))


def add_number(cells: list[str]) -> bool:
    """Returns False if the pool already holds this number with this sender."""
    if len(cells) > 2:
        raise ValidationError(f"Expected a number and an optional SMS sender, found {cells}.")
    numbers = [parse_phone_number(cell) for cell in cells]
    if None in numbers:
        raise ValidationError(f"{cells[numbers.index(None)]!r} is not a valid phone number.")
    values = {"number": numbers[0], "sms_sender": numbers[1] if len(numbers) == 2 else None}
    if BusinessNumber.objects.filter(**values).exists():
        return False
    business_number = BusinessNumber(**values)
    business_number.full_clean()
    business_number.save()
    return True


class Command(BaseCommand):
    help = "Adds business numbers to the pool and assigns them to waiting accounts. An invalid line imports nothing."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("file", type=Path, help="UTF-8 text or CSV: per line, a number and an optional SMS sender.")

    def handle(self, *args: Any, **options: Any) -> None:
        rows = read_rows(options["file"])
        if not rows:
            raise CommandError(f"{options['file']} holds no phone number.")
        added_count = 0
        with transaction.atomic():
            for line_number, cells in rows:
                try:
                    added_count += add_number(cells)
                except ValidationError as error:
                    raise CommandError(f"Line {line_number}: {' '.join(error.messages)}") from None
        self.stdout.write(
            f"Added: {added_count}. Already in the pool: {len(rows) - added_count}. "
            f"Assigned to waiting accounts: {assign_pending_numbers()}."
        )
