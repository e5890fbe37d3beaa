from uuid import UUID

from django.shortcuts import get_object_or_404

from oriste.clients.activity import clear_preview, record_activity, refresh_preview
from oriste.clients.models import ActivityKind
from oriste.core.errors import RuleError
from oriste.core.photos import ProcessedPhoto
from oriste.core.staged_files import keep_files, stage_files
from oriste.core.transactions import account_transaction
from oriste.notes.models import MAX_PHOTO_COUNT, Note, NotePhoto


def create_note(note: Note) -> None:
    with account_transaction(note.account_id):
        note.photo_ids = []
        note.save()
        record_activity(
            note.client, kind=ActivityKind.NOTE, item_id=note.id, occurred_at=note.created_at, text=note.text
        )


def update_note(note: Note, *, text: str, removed_photo_ids: list[UUID]) -> None:
    with account_transaction(note.account_id):
        note.text = text
        note.removed_photo_ids = list(dict.fromkeys([*note.removed_photo_ids, *removed_photo_ids]))
        if removed_photo_ids:
            note.photos.filter(id__in=removed_photo_ids).delete()
            note.photo_ids = [photo_id for photo_id in note.photo_ids if photo_id not in removed_photo_ids]
        note.save()
        refresh_preview(note.client_id, kind=ActivityKind.NOTE, item_id=note.id, text=note.text)


def delete_note(note: Note) -> None:
    with account_transaction(note.account_id):
        clear_preview(note.client_id, item_id=note.id)
        note.delete()


def add_note_photo(note: Note, *, photo_id: UUID, processed_photo: ProcessedPhoto) -> None:
    """Stores a photo of `note`. A repeated or already removed `photo_id` changes nothing."""
    # Storage may be remote, so the files are written before the account is locked.
    with stage_files() as files:
        image = files.save("note-photos", "jpg", processed_photo.image)
        thumbnail = files.save("note-photos", "jpg", processed_photo.thumbnail)
        insert_photo(note, NotePhoto(id=photo_id, note=note, image=image, thumbnail=thumbnail))


def insert_photo(stale_note: Note, photo: NotePhoto) -> None:
    with account_transaction(stale_note.account_id):
        note = get_object_or_404(Note, id=stale_note.id)
        photo_ids = note.photo_ids
        if photo.id in photo_ids or photo.id in note.removed_photo_ids:
            return
        if NotePhoto.objects.filter(id=photo.id).exists():
            raise RuleError("unique", f"Photo id {photo.id} is already in use.")
        if len(photo_ids) >= MAX_PHOTO_COUNT:
            raise RuleError("too_many_photos", f"A note holds at most {MAX_PHOTO_COUNT} photos.")
        keep_files(photo.image.name, photo.thumbnail.name)
        photo.save(force_insert=True)
        note.save()
