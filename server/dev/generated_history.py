"""Builds accounts of any size from a fixed seed, for the benchmarks."""

import random
from collections import defaultdict
from collections.abc import Callable
from datetime import datetime, timedelta

from django.utils import timezone

from dev.demo.account import DEMO_DETAILS
from oriste.accounts.models import Account
from oriste.accounts.services import onboard_account
from oriste.appointments.models import Appointment
from oriste.calls.models import Call
from oriste.clients.models import ActivityKind, Client, ClientPhone, ItemPreview
from oriste.core.models import SyncedModel
from oriste.core.transactions import account_transaction
from oriste.messaging.models import Message
from oriste.notes.models import Note
from oriste.quotes.models import Quote
from oriste.tasks.models import Task

ITEMS_PER_YEAR = 2000
ROWS_PER_VERSION = 50

FIRST_NAMES = [
    "Μαρία",
    "Γιώργος",
    "Ελένη",
    "Κώστας",
    "Άννα",
    "Νίκος",
    "Σοφία",
    "Χρήστος",
    "Δήμητρα",
    "Σωτήρης",
    "Ήρα",
    "Βασίλης",
    "Ζωή",
    "Θανάσης",
]
LAST_NAMES = [
    "Αλεξίου",
    "Βασιλείου",
    "Γεωργίου",
    "Δημητρίου",
    "Ιωάννου",
    "Λάμπρου",
    "Νικολάου",
    "Οικονόμου",
    "Σταύρου",
    "Χρήστου",
]
STREETS = ["Αιόλου", "Πατησίων", "Ερμού", "Σκουφά", "Κηφισίας", "Αχαρνών", "Σόλωνος", "Υμηττού"]
SENTENCES = [
    "Στάζει ο θερμοσίφωνας από χθες και πέφτει η ασφάλεια.",
    "Βούλωσε ο νεροχύτης στην κουζίνα.",
    "Ζητά επίσκεψη αύριο το πρωί και τιμή για αντικατάσταση.",
    "Το καζανάκι τρέχει συνέχεια.",
    "Δεν ζεσταίνουν δύο σώματα του καλοριφέρ.",
    "Ευχαριστούμε, όλα δουλεύουν μια χαρά.",
    "Υπάρχει υγρασία στο ταβάνι του μπάνιου.",
]


class HistoryGenerator:
    def __init__(self, account: Account) -> None:
        self.account = account
        self.random = random.Random(1)
        self.quote_count = 0

    def build_text(self, sentence_count: int) -> str:
        return " ".join(self.random.sample(SENTENCES, sentence_count))

    def build_client(self, index: int, created_at: datetime) -> Client:
        return Client(
            account=self.account,
            created_at=created_at,
            name=f"{self.random.choice(FIRST_NAMES)} {self.random.choice(LAST_NAMES)}",
            phones=[f"+30694{index:07}"],
            address=f"{self.random.choice(STREETS)} {self.random.randint(1, 200)}",
            notes=self.build_text(index % 2),
        )

    def build_message(self, client: Client, instant: datetime) -> SyncedModel:
        return Message(
            direction=self.random.choice(["in", "out"]),
            channel="sms",
            phone=client.phones[0],
            body=self.build_text(self.random.randint(1, 2)),
            status="delivered",
            sent_at=instant,
        )

    def build_call(self, client: Client, instant: datetime) -> SyncedModel:
        duration_sec = self.random.randint(20, 400)
        return Call(
            direction="in",
            from_number=client.phones[0],
            to_number=str(self.account.business_number),
            phase="ended",
            status="answered",
            end_reason="completed",
            started_at=instant,
            answered_at=instant,
            ended_at=instant + timedelta(seconds=duration_sec),
            duration_sec=duration_sec,
            # Only the name: a benchmark draws the player and never plays it.
            recording="recordings/generated.m4a",
            waveform=self.random.choices(range(101), k=32),
            transcript=[
                {"speaker": "client", "start_sec": 5 * index, "text": self.build_text(1)} for index in range(20)
            ],
            has_transcript=True,
            summary=self.build_text(3),
            next_steps=["Ζήτα φωτογραφία της βλάβης", "Στείλε προσφορά"],
            summary_state="done",
        )

    def build_appointment(self, client: Client, instant: datetime) -> SyncedModel:
        return Appointment(
            start_at=instant, duration_min=60, address=client.address, note=self.build_text(1), status="done"
        )

    def build_quote(self, client: Client, instant: datetime) -> SyncedModel:
        self.quote_count += 1
        line = {"description": "Εργατικά", "quantity_milli": 1000, "unit_price_cents": 5000, "vat_rate_bps": 2400}
        return Quote(
            number=f"Q-2000-{self.quote_count:03}",
            lines=[line] * 3,
            net_total_cents=15000,
            vat_total_cents=3600,
            gross_total_cents=18600,
            status="accepted",
            sent_at=instant,
            decided_at=instant,
            expires_at=instant + timedelta(days=30),
        )

    def build_task(self, client: Client, instant: datetime) -> SyncedModel:
        is_done = timezone.now() - instant > timedelta(days=14)
        return Task(title=self.build_text(1), done=is_done, completed_at=instant if is_done else None)

    def build_note(self, client: Client, instant: datetime) -> SyncedModel:
        return Note(text=self.build_text(2))

    def build_item(self, client: Client, instant: datetime) -> SyncedModel:
        weights: dict[Callable[[Client, datetime], SyncedModel], int] = {
            self.build_message: 45,
            self.build_call: 30,
            self.build_appointment: 10,
            self.build_task: 7,
            self.build_quote: 5,
            self.build_note: 3,
        }
        [build] = self.random.choices(list(weights), list(weights.values()))
        item = build(client, instant)
        for name, value in {"account": self.account, "client": client, "created_at": instant}.items():
            setattr(item, name, value)
        client.last_activity_at = instant
        client.preview_kind, client.preview_text = ActivityKind.INCOMING_MESSAGE, self.build_text(1)
        return item


def save_rows(account: Account, rows: list[SyncedModel]) -> None:
    for start in range(0, len(rows), ROWS_PER_VERSION):
        rows_by_model = defaultdict(list)
        for row in rows[start : start + ROWS_PER_VERSION]:
            rows_by_model[type(row)].append(row)
        with account_transaction(account.id):
            for model, model_rows in rows_by_model.items():
                model.objects.bulk_create(model_rows)


def create_generated_account(email: str, *, client_count: int, item_count: int) -> tuple[Account, Client]:
    """Returns the account and its busiest client, which has a tenth of the items and the latest one."""
    first_instant = timezone.now() - timedelta(days=365 * item_count / ITEMS_PER_YEAR)
    interval = (timezone.now() - first_instant) / item_count
    account = Account.objects.create_account(email)
    onboard_account(account, **DEMO_DETAILS)

    generator = HistoryGenerator(account)
    clients = [generator.build_client(index, first_instant) for index in range(client_count)]
    items, previews = [], []
    for index in range(item_count):
        client = clients[0] if index % 10 == 9 else generator.random.choice(clients)
        item = generator.build_item(client, first_instant + index * interval)
        items.append(item)
        previews.append(
            ItemPreview(
                client=client,
                item_id=item.id,
                occurred_at=item.created_at,
                kind=client.preview_kind,
                text=client.preview_text,
            )
        )
    save_rows(account, [*clients, *items])
    ClientPhone.objects.bulk_create(ClientPhone(account=account, client=row, number=row.phones[0]) for row in clients)
    ItemPreview.objects.bulk_create(previews, batch_size=1000)
    return account, clients[0]
