from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from oriste.clients.tests.factories import ClientFactory
from oriste.core.models import Tombstone
from oriste.core.tests.images import build_upload
from oriste.core.tests.responses import get_error_code
from oriste.notes.models import MAX_PHOTO_COUNT, Note
from oriste.notes.tests.factories import NoteFactory
from oriste.tasks.tests.factories import TaskFactory


@pytest.fixture
def note(account):
    return NoteFactory(client=ClientFactory(account=account))


@pytest.fixture
def list_stored_files(settings):
    return lambda: list(settings.MEDIA_ROOT.rglob("*.jpg"))


def upload_photo(api, note, photo_id=None, upload=None):
    path = f"/notes/{note.id}/photos/{photo_id or uuid4()}"
    return api.put(path, {"photo": upload or build_upload()}, format="multipart")


def test_note_written_offline_keeps_its_time_and_becomes_the_preview(api, account):
    client = ClientFactory(account=account)

    api.post("/notes", {"clientId": client.id, "text": "Άλλαξα αντίσταση", "createdAt": "2026-01-05T08:00:00Z"})

    preview = api.get(f"/clients/{client.id}").json()
    assert (preview["previewText"], preview["lastActivityAt"]) == ("Άλλαξα αντίσταση", "2026-01-05T08:00:00.000Z")


def test_note_cannot_be_dated_in_the_future(api, account):
    api.post("/notes", {"clientId": ClientFactory(account=account).id, "createdAt": "2099-01-01T00:00:00Z"})

    assert Note.objects.get().created_at <= timezone.now()


def test_deleting_a_note_removes_its_text_from_the_preview(api, account):
    client = ClientFactory(account=account)
    note_id = api.post("/notes", {"clientId": client.id, "text": "Κωδικός πόρτας"}).json()["id"]

    api.delete(f"/notes/{note_id}")

    assert api.get(f"/clients/{client.id}").json()["previewText"] == ""


def test_upload_gives_the_note_a_new_version(api, note):
    upload_photo(api, note)

    assert Note.objects.get().version > note.version


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_uploaded_photo_is_served_as_jpeg(api, note, suffix):
    photo_id = uuid4()
    upload_photo(api, note, photo_id)

    response = api.get(f"/notes/{note.id}/photos/{photo_id}{suffix}")

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_repeated_upload_counts_once(api, note, list_stored_files):
    photo_id = uuid4()

    upload_photo(api, note, photo_id)
    upload_photo(api, note, photo_id)

    assert api.get(f"/notes/{note.id}").json()["photoIds"] == [str(photo_id)]
    assert len(list_stored_files()) == 2


def test_removed_photo_leaves_storage(api, note, list_stored_files):
    photo_id = uuid4()
    upload_photo(api, note, photo_id)

    response = api.patch(f"/notes/{note.id}", {"removedPhotoIds": [photo_id]})

    assert (response.json()["photoIds"], list_stored_files()) == ([], [])


def test_late_upload_does_not_restore_a_removed_photo(api, note):
    photo_id = uuid4()
    api.patch(f"/notes/{note.id}", {"removedPhotoIds": [photo_id]})

    upload_photo(api, note, photo_id)

    assert not note.photos.exists()


def test_text_file_is_refused(api, note):
    response = upload_photo(api, note, upload=SimpleUploadedFile("photo.jpg", b"not an image"))

    assert get_error_code(response) == "photo_invalid"


def test_photo_past_the_limit_is_refused_and_not_stored(api, note, list_stored_files):
    responses = [upload_photo(api, note) for _ in range(MAX_PHOTO_COUNT + 1)]

    assert get_error_code(responses[-1]) == "too_many_photos"
    assert len(list_stored_files()) == 2 * MAX_PHOTO_COUNT


def test_note_of_another_account_takes_no_upload(api):
    assert upload_photo(api, NoteFactory()).status_code == 404


def test_photo_of_another_account_is_not_found(api):
    note = NoteFactory()
    photo = note.photos.create(id=uuid4(), image=build_upload(), thumbnail=build_upload())

    assert api.get(f"/notes/{note.id}/photos/{photo.id}").status_code == 404


def test_deleting_the_client_removes_its_rows_and_files(api, note, list_stored_files):
    TaskFactory(client=note.client)
    upload_photo(api, note)

    api.delete(f"/clients/{note.client_id}")

    assert sorted(Tombstone.objects.values_list("collection", flat=True)) == ["clients", "notes", "tasks"]
    assert list_stored_files() == []
