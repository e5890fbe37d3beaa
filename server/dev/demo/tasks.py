from datetime import timedelta

from django.utils import timezone

from dev.demo.clients import get_demo_client
from oriste.accounts.models import Account
from oriste.tasks.models import Task

# Title, client key, days until due.
OPEN_TASKS = [
    ("Παράγγειλε σιφόνι 40 mm", "nikos", 1),
    ("Κλείσε σέρβις λέβητα", "sotiris", 4),
    ("Πάρε τεφλόν και φλάντζες", None, None),
]
COMPLETED_TASKS = [
    ("Στείλε το τιμολόγιο", "taverna"),
    ("Επίστρεψε τα κλειδιά", "building"),
    ("Ρώτα τιμή για ανόδιο", "petros"),
    ("Κλείσε ΚΤΕΟ για το βαν", None),
]


def create_demo_rows(account: Account) -> None:
    now = timezone.now()
    for title, client_key, day_count in OPEN_TASKS:
        Task.objects.create(
            account=account,
            client=get_demo_client(account, client_key) if client_key else None,
            title=title,
            due_at=now + timedelta(days=day_count) if day_count else None,
        )
    for index, (title, client_key) in enumerate(COMPLETED_TASKS):
        Task.objects.create(
            account=account,
            client=get_demo_client(account, client_key) if client_key else None,
            title=title,
            done=True,
            completed_at=now - timedelta(days=index + 1),
        )
