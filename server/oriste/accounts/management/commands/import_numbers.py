import re
from argparse import ArgumentParser
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from oriste.accounts.models import BusinessNumber
from oriste.accounts.numbers import assign_pending_numbers
from oriste.core.phone_numbers import parse_phone_number


def parse_line(line_number: int, line: str) -> BusinessNumber | None:
    cells = [cell for cell in (text.strip(' "') for text in re.split(r"[,;\t]", line)) if cell]
    is_header = line_number == 1 and not re.search(r"\d", line)
    if not cells or is_header:
        return None
    if len(cells) > 2:
        raise CommandError(f"Line {line_number}: expected a number and an optional SMS sender, found {line!r}.")
    numbers = [parse_phone_number(cell) for cell in cells]
    if None in numbers:
        raise CommandError(f"Line {line_number}: {cells[numbers.index(None)]!r} is not a valid phone number.")
    return BusinessNumber(number=str(numbers[0]), sms_sender=numbers[1] if len(numbers) == 2 else None)


class Command(BaseCommand):
    help = "Adds business numbers to the pool and assigns them to waiting accounts. An invalid line imports nothing."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("file", type=Path, help="UTF-8 text or CSV: per line, a number and an optional SMS sender.")

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            lines = options["file"].read_text(encoding="utf-8-sig").splitlines()
        except (OSError, UnicodeDecodeError) as error:
            raise CommandError(f"Cannot read {options['file']} as UTF-8 text: {error}") from None
        numbers = [number for index, line in enumerate(lines, start=1) if (number := parse_line(index, line))]

        previous_count = BusinessNumber.objects.count()
        BusinessNumber.objects.bulk_create(numbers, ignore_conflicts=True)
        added_count = BusinessNumber.objects.count() - previous_count
        self.stdout.write(
            f"Added: {added_count}. Skipped, number or sender already in the pool: {len(numbers) - added_count}. "
            f"Assigned to waiting accounts: {assign_pending_numbers()}."
        )
