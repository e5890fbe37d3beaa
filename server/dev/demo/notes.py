from datetime import timedelta
from uuid import uuid4

from django.utils import timezone

from dev.demo.clients import get_demo_client
from dev.fault_pictures import draw_fault_pictures
from oriste.accounts.models import Account
from oriste.core.photos import process_photo
from oriste.notes.models import Note
from oriste.notes.services import add_note_photo, create_note

# Client key, age in days, photo count, text.
NOTES = [
    ("sotiris", 6, 2, "Σέρβις λέβητα: καθαρισμός καυστήρα, πίεση στο 1,4 bar. Του χρόνου θέλει δοχείο διαστολής."),
    ("building", 9, 0, "Ο γενικός του νερού είναι πίσω από το ασανσέρ, στο υπόγειο."),
    ("petros", 12, 1, "Άλλαξα ανόδιο και βαλβίδα ασφαλείας στον ηλιακό."),
]


def create_demo_rows(account: Account) -> None:
    pictures = draw_fault_pictures()
    for client_key, day_count, photo_count, text in NOTES:
        note = Note(
            account=account,
            client=get_demo_client(account, client_key),
            text=text,
            created_at=timezone.now() - timedelta(days=day_count),
        )
        create_note(note)
        for _ in range(photo_count):
            add_note_photo(note, photo_id=uuid4(), processed_photo=process_photo(pictures.pop()))
