import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.utils import timezone

from oriste.core.jobs import delete_due_files
from oriste.core.staged_files import STAGING_TIMEOUT, StagedFiles, keep_files, stage_files


def save_file(files):
    return files.save("photos", "jpg", ContentFile(b"photo"))


@pytest.fixture
def sweep_after_timeout(time_machine):
    def run_deletion_job():
        time_machine.move_to(timezone.now() + STAGING_TIMEOUT)
        delete_due_files()

    return run_deletion_job


def test_kept_file_stays(sweep_after_timeout):
    with stage_files() as files:
        name = save_file(files)
        keep_files(name)

    sweep_after_timeout()

    assert default_storage.exists(name)


def test_file_that_is_not_kept_is_deleted_at_the_end_of_the_block():
    with stage_files() as files:
        name = save_file(files)

    assert not default_storage.exists(name)


def test_file_is_deleted_if_the_transaction_that_keeps_it_rolls_back():
    with stage_files() as files:
        name = save_file(files)
        with transaction.atomic():
            keep_files(name)
            transaction.set_rollback(True)

    assert not default_storage.exists(name)


def test_sweep_leaves_an_upload_in_progress():
    name = save_file(StagedFiles())

    delete_due_files()

    assert default_storage.exists(name)


def test_sweep_deletes_the_file_of_a_dead_process(sweep_after_timeout):
    name = save_file(StagedFiles())

    sweep_after_timeout()

    assert not default_storage.exists(name)


def test_swept_file_cannot_be_kept(sweep_after_timeout):
    name = save_file(StagedFiles())
    sweep_after_timeout()

    with pytest.raises(RuntimeError, match="STAGING_TIMEOUT"):
        keep_files(name)
