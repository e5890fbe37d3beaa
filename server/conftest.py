from functools import partial

import pytest

from oriste.accounts.tests.factories import AccountFactory, CommittingApiClient, create_api_client
from oriste.providers.tests.model_servers import ModelServers


@pytest.fixture(autouse=True)
def isolate_storage(db, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"


@pytest.fixture
def account():
    return AccountFactory()


@pytest.fixture
def api(account):
    return create_api_client(account)


@pytest.fixture
def anonymous_api():
    return CommittingApiClient()


@pytest.fixture
def commit(django_capture_on_commit_callbacks):
    """A context manager that runs the jobs and events which its block leaves for the commit."""
    return partial(django_capture_on_commit_callbacks, execute=True)


@pytest.fixture
def events(monkeypatch):
    """The events sent to sockets, in order."""
    sent_events = []

    def record_message(account_id, message):
        if "event" in message:
            sent_events.append(message["event"])

    monkeypatch.setattr("oriste.core.events.send_to_sockets", record_message)
    return sent_events


@pytest.fixture
def model_servers(httpserver, settings):
    return ModelServers(httpserver, settings)
