from uuid import uuid4

import pytest

from oriste.clients.tests.factories import ClientFactory

PHONE = "+306970000142"


@pytest.fixture
def survivor(account):
    ClientFactory(account=account, name="", phones=[PHONE], notes="Σκύλος")
    return ClientFactory(account=account, notes="Κουδούνι 3")


def merge_into(api, client):
    """Returns the version of the merge."""
    return int(api.patch(f"/clients/{client.id}", {"phones": [PHONE]})["X-Sync-Version"])


def patch_notes(api, client, pulled_version, **headers):
    return api.patch(f"/clients/{client.id}?pulledVersion={pulled_version}", {"notes": "Κουδούνι 4"}, **headers)


def test_write_from_before_a_merge_is_refused_and_changes_nothing(api, survivor):
    merge_version = merge_into(api, survivor)

    response = patch_notes(api, survivor, merge_version - 1)

    survivor.refresh_from_db()
    assert (response.status_code, response.json()["errors"][0]["code"]) == (409, "client_merged")
    assert survivor.notes == "Κουδούνι 3\nΣκύλος"


def test_refused_write_succeeds_with_the_same_key_after_a_pull(api, survivor):
    merge_version, key = merge_into(api, survivor), str(uuid4())
    patch_notes(api, survivor, merge_version - 1, HTTP_IDEMPOTENCY_KEY=key)

    response = patch_notes(api, survivor, merge_version, HTTP_IDEMPOTENCY_KEY=key)

    assert (response.status_code, response.json()["notes"]) == (200, "Κουδούνι 4")


def test_later_edit_that_is_not_a_merge_refuses_nothing(api, survivor):
    merge_version = merge_into(api, survivor)
    api.patch(f"/clients/{survivor.id}", {"notes": "Ισόγειο"})

    assert patch_notes(api, survivor, merge_version).status_code == 200


def test_merge_into_another_client_refuses_nothing(api, account, survivor):
    merge_version = merge_into(api, survivor)

    assert patch_notes(api, ClientFactory(account=account), merge_version - 1).status_code == 200


def test_replay_of_the_write_that_merged_is_not_refused(api, survivor):
    url, key = f"/clients/{survivor.id}?pulledVersion={survivor.version}", str(uuid4())

    responses = [api.patch(url, {"phones": [PHONE]}, HTTP_IDEMPOTENCY_KEY=key) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 204]


def test_write_without_a_pulled_version_is_applied_after_a_merge(api, survivor):
    merge_into(api, survivor)

    assert api.patch(f"/clients/{survivor.id}", {"notes": "Κουδούνι 4"}).json()["notes"] == "Κουδούνι 4"


@pytest.mark.parametrize("pulled_version", ["", "-1", "latest"])
def test_invalid_pulled_version_is_refused(api, survivor, pulled_version):
    response = patch_notes(api, survivor, pulled_version)

    assert (response.status_code, response.json()["errors"][0]["attr"]) == (400, "pulledVersion")
