"""CSV files that Excel opens correctly with Greek regional settings."""

import csv
import re
from collections.abc import Callable, Iterator
from datetime import datetime
from typing import Any

from oriste.accounts.models import Account
from oriste.appointments.models import Appointment, AppointmentStatus
from oriste.clients.models import Client
from oriste.core.phone_numbers import format_phone_number
from oriste.quotes.models import Quote, QuoteStatus

Row = list[str]

# Excel evaluates a cell that starts like a formula, and converts one that looks like a number, a date or a time.
CONVERTIBLE_TEXT = re.compile(r"\s*[=+\-@].*|[\d\s.,:/%€()-]+|\d+[eE]\d+", re.DOTALL)
# Greek streets are named after dates, so Excel would read the address "25 Μαρτίου 12" as one.
NAMED_MONTH_DATE = re.compile(
    r"\s*\d+[\s/-]*(Ιαν|Φεβ|Μ[αά]ρ|Απρ|Μ[αά][ιϊΐ]|Ιο[υύ]|Α[υύ]γ|Σεπ|Οκτ|Νο[εέ]|Δεκ)\w*[\s\d/-]*", re.IGNORECASE
)

STATUS_LABELS: dict[str, dict[str, str]] = {
    AppointmentStatus.SCHEDULED: {"el": "Προγραμματισμένο", "en": "Scheduled"},
    AppointmentStatus.DONE: {"el": "Ολοκληρώθηκε", "en": "Done"},
    AppointmentStatus.CANCELLED: {"el": "Ακυρώθηκε", "en": "Cancelled"},
    QuoteStatus.DRAFT: {"el": "Πρόχειρη", "en": "Draft"},
    QuoteStatus.SENT: {"el": "Στάλθηκε", "en": "Sent"},
    QuoteStatus.VIEWED: {"el": "Προβλήθηκε", "en": "Viewed"},
    QuoteStatus.ACCEPTED: {"el": "Δεκτή", "en": "Accepted"},
    QuoteStatus.DECLINED: {"el": "Απορρίφθηκε", "en": "Declined"},
    QuoteStatus.EXPIRED: {"el": "Έληξε", "en": "Expired"},
}


def format_text(text: str) -> str:
    return f"'{text}" if CONVERTIBLE_TEXT.fullmatch(text) or NAMED_MONTH_DATE.fullmatch(text) else text


def format_phone(e164: str) -> str:
    # The spaces keep the cell text, and a leading plus sign would start a formula.
    return format_phone_number(e164).replace("+", "00")


def format_amount(cents: int) -> str:
    return f"{cents // 100},{cents % 100:02}"


def format_instant(account: Account, instant: datetime | None) -> str:
    return f"{instant.astimezone(account.zone):%d/%m/%Y %H:%M}" if instant else ""


def format_client(client: Client) -> Row:
    return [format_text(client.name), format_phone(client.phones[0]) if client.phones else ""]


def build_header(account: Account, *, el: str, en: str) -> Row:
    return account.translate(el=el, en=en).split("|")


def generate_client_rows(account: Account) -> Iterator[Row]:
    yield build_header(
        account,
        el="Όνομα|Τηλέφωνο 1|Τηλέφωνο 2|Τηλέφωνο 3|E-mail|Διεύθυνση|Σημειώσεις",
        en="Name|Phone 1|Phone 2|Phone 3|E-mail|Address|Notes",
    )
    clients = Client.objects.filter(account=account, is_hidden_number=False).order_by("created_at")
    for name, phones, *details in clients.values_list("name", "phones", "email", "address", "notes").iterator():
        phone_cells = [*map(format_phone, phones), "", "", ""][:3]
        yield [format_text(name), *phone_cells, *map(format_text, details)]


def generate_appointment_rows(account: Account) -> Iterator[Row]:
    yield build_header(
        account,
        el="Έναρξη|Διάρκεια (λεπτά)|Πελάτης|Τηλέφωνο|Διεύθυνση|Εργασία|Κατάσταση",
        en="Start|Duration (minutes)|Client|Phone|Address|Job|Status",
    )
    for visit in Appointment.objects.filter(account=account).select_related("client").order_by("start_at").iterator():
        yield [
            format_instant(account, visit.start_at),
            str(visit.duration_min),
            *format_client(visit.client),
            format_text(visit.address),
            format_text(visit.note),
            STATUS_LABELS[visit.status][account.language],
        ]


def generate_quote_rows(account: Account) -> Iterator[Row]:
    yield build_header(
        account,
        el="Αριθμός|Πελάτης|Τηλέφωνο|Κατάσταση|Αποστολή|Απάντηση|Καθαρή αξία|ΦΠΑ|Σύνολο|Εργασίες και υλικά|Σημειώσεις",
        en="Number|Client|Phone|Status|Sent|Decided|Net|VAT|Total|Work and materials|Notes",
    )
    for quote in Quote.objects.filter(account=account).select_related("client").order_by("created_at").iterator():
        yield [
            quote.number,
            *format_client(quote.client),
            STATUS_LABELS[quote.status][account.language],
            format_instant(account, quote.sent_at),
            format_instant(account, quote.decided_at),
            *map(format_amount, [quote.net_total_cents, quote.vat_total_cents, quote.gross_total_cents]),
            format_text(" · ".join(line["description"] for line in quote.lines)),
            format_text(quote.notes),
        ]


ROW_GENERATORS: dict[str, Callable[[Account], Iterator[Row]]] = {
    "clients": generate_client_rows,
    "appointments": generate_appointment_rows,
    "quotes": generate_quote_rows,
}


def write_csv(output: Any, account: Account, collection: str) -> None:
    # Excel needs the byte order mark to read UTF-8, and a semicolon where the decimal mark is a comma.
    output.write("\ufeff")
    csv.writer(output, delimiter=";").writerows(ROW_GENERATORS[collection](account))
