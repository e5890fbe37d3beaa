from uuid import uuid4

import pytest
from django.db import IntegrityError

from oriste.clients.models import Client, ClientPhone
from oriste.clients.services import find_client_by_phone, get_or_create_client, is_phone_blocked
from oriste.clients.tests.factories import ClientFactory
from oriste.core.phone_numbers import parse_phone_number
from oriste.core.tests.concurrency import run_concurrently

PHONE = "+306940000101"


def get_errors(response):
    return [(error["attr"], error["code"]) for error in response.json()["errors"]]


def test_create_stores_phones_in_e164_without_repeats(api):
    response = api.post("/clients", {"name": "Μαρία", "phones": ["694 000 0101", "\u202a+30 6940000101\u202c"]})

    assert response.status_code == 201
    assert response.json()["phones"] == [PHONE]


@pytest.mark.parametrize("caller_id", ["+306940000101", "00306940000101", "306940000101"])
def test_every_form_of_a_saved_number_reaches_one_client(api, account, caller_id):
    client_id = api.post("/clients", {"name": "Μαρία", "phones": ["694 000 0101"]}).json()["id"]

    assert str(get_or_create_client(account, parse_phone_number(caller_id)).id) == client_id


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        ({"name": "Μαρία", "phones": ["12345"]}, ("phones.0", "invalid_phone")),
        ({"name": "Μαρία", "phones": [f"694000010{digit}" for digit in range(4)]}, ("phones", "max_length")),
        ({"name": "Μαρία", "email": "maria@"}, ("email", "invalid")),
        ({"name": " ", "phones": []}, ("name", "required")),
    ],
)
def test_invalid_client_is_refused_with_the_field(api, body, expected_error):
    assert get_errors(api.post("/clients", body)) == [expected_error]


def test_number_of_a_named_client_is_refused(api, account):
    ClientFactory(account=account, phones=[PHONE])

    response = api.post("/clients", {"name": "Νίκος", "phones": [PHONE]})

    assert get_errors(response) == [("phones", "phone_taken")]


def test_another_account_may_hold_the_same_number(api):
    ClientFactory(phones=[PHONE])

    assert api.post("/clients", {"name": "Νίκος", "phones": [PHONE]}).status_code == 201


def test_database_refuses_a_number_held_twice(account):
    ClientFactory(account=account, phones=[PHONE])
    other_client = ClientFactory(account=account)

    with pytest.raises(IntegrityError):
        ClientPhone.objects.create(account=account, client=other_client, number=PHONE)


def test_removed_number_no_longer_identifies_the_client(api, account):
    client = ClientFactory(account=account, phones=[PHONE])

    api.patch(f"/clients/{client.id}", {"phones": ["6940000102"]})

    assert find_client_by_phone(account, PHONE) is None


def test_client_of_another_account_is_not_found(api):
    assert api.patch(f"/clients/{ClientFactory().id}", {"name": "Νίκος"}).status_code == 404


def test_message_draft_keeps_its_trailing_space(api, account):
    response = api.patch(f"/clients/{ClientFactory(account=account).id}", {"messageDraft": "Έρχομαι σε "})

    assert response.json()["messageDraft"] == "Έρχομαι σε "


def test_withheld_callers_share_one_thread(account):
    assert get_or_create_client(account, None) == get_or_create_client(account, None)


def test_hidden_number_thread_takes_no_name(api, account):
    response = api.patch(f"/clients/{get_or_create_client(account, None).id}", {"name": "Νίκος"})

    assert get_errors(response) == [(None, "hidden_number_not_editable")]


def test_number_without_a_thread_can_be_blocked(api, account):
    api.post("/clients", {"phones": [PHONE], "isBlocked": True})

    assert is_phone_blocked(account, PHONE)


def test_unblocking_applies_to_the_number(api, account):
    client = ClientFactory(account=account, phones=[PHONE], is_blocked=True)

    api.patch(f"/clients/{client.id}", {"isBlocked": False})

    assert not is_phone_blocked(account, PHONE)


@pytest.mark.django_db(transaction=True)
def test_simultaneous_first_contacts_create_one_client(account):
    run_concurrently(*[lambda: get_or_create_client(account, PHONE)] * 4)

    assert Client.objects.filter(account=account).count() == 1


def build_batch(row_count):
    return [{"id": uuid4(), "name": f"Πελάτης {index}", "phones": [f"6950{index:06d}"]} for index in range(row_count)]


def test_batch_of_200_rows_takes_a_constant_number_of_queries(api, account, django_assert_max_num_queries):
    with django_assert_max_num_queries(20):
        api.post("/clients/batch", {"rows": build_batch(200)})

    assert find_client_by_phone(account, "+306950000199").name == "Πελάτης 199"


def test_batch_with_one_taken_number_stores_nothing(api, account):
    client = ClientFactory(account=account, phones=["+306950000001"])

    response = api.post("/clients/batch", {"rows": build_batch(3)})

    assert get_errors(response) == [("phones", "phone_taken")]
    assert list(Client.objects.filter(account=account)) == [client]


def test_batch_merges_an_unnamed_thread(api, account):
    get_or_create_client(account, "+306950000000")

    api.post("/clients/batch", {"rows": build_batch(1)})

    assert Client.objects.get(account=account).name == "Πελάτης 0"


def test_batch_does_not_restore_a_deleted_client(api):
    rows = build_batch(1)
    api.post("/clients/batch", {"rows": rows})
    api.delete(f"/clients/{rows[0]['id']}")

    assert get_errors(api.post("/clients/batch", {"rows": rows})) == [("rows", "unique")]


def test_batch_over_the_limit_is_refused(api):
    assert get_errors(api.post("/clients/batch", {"rows": build_batch(201)})) == [("rows", "max_length")]
