import uuid
from contextlib import contextmanager

from django.apps import apps

from oriste.accounts.numbers import find_account_by_number
from oriste.accounts.services import delete_account
from oriste.accounts.tests.factories import AccountFactory, create_api_client
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.concurrency import write_after_authentication
from oriste.core.tests.responses import get_error_code
from oriste.core.transactions import account_transaction


def get_nonempty_tables():
    models = [model for model in apps.get_models() if model.__module__.startswith("oriste.")]
    return {model.__name__ for model in models if model._default_manager.exists()}


def get_stored_files(settings):
    return [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


def test_deletion_removes_every_row_but_the_retired_number(demo_api):
    demo_api.delete("/account")

    assert get_nonempty_tables() == {"BusinessNumber"}


def test_deletion_removes_every_file(demo_api, settings):
    assert get_stored_files(settings)

    demo_api.delete("/account")

    assert get_stored_files(settings) == []


def test_deletion_ends_every_session(api, account):
    other_phone = create_api_client(account)

    api.delete("/account")

    assert get_error_code(other_phone.get("/sync")) == "token_revoked"


def test_deletion_keeps_other_accounts(api):
    other_client = ClientFactory()

    api.delete("/account")

    assert create_api_client(other_client.account).get(f"/clients/{other_client.id}").status_code == 200


def test_number_of_a_deleted_account_is_not_assigned_again(api, account):
    api.delete("/account")
    new_api = create_api_client(AccountFactory(line=None, onboarded_at=None))

    new_api.post("/account/onboarding", {"businessName": "Νέα", "trade": "other"})

    assert find_account_by_number(account.business_number) is None


def test_replay_that_races_the_deletion_gets_not_found(api, account, monkeypatch):
    @contextmanager
    def delete_account_after_transaction(account_id):
        try:
            with account_transaction(account_id) as write:
                yield write
        finally:
            delete_account(account)

    key = str(uuid.uuid4())
    api.post("/tasks", {"title": "Κλήση"}, HTTP_IDEMPOTENCY_KEY=key)
    monkeypatch.setattr("oriste.core.views.account_transaction", delete_account_after_transaction)

    assert api.post("/tasks", {"title": "Κλήση"}, HTTP_IDEMPOTENCY_KEY=key).status_code == 404


def test_pull_that_races_the_deletion_gets_not_found(api, account, monkeypatch):
    write_after_authentication(monkeypatch, account, lambda: delete_account(account))

    assert api.get("/sync").status_code == 404
