from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from oriste.clients.activity import clear_preview, record_activity, refresh_preview
from oriste.clients.models import MAX_PREVIEW_LENGTH, ActivityKind, Client
from oriste.clients.services import get_or_create_client
from oriste.clients.tests.factories import ClientFactory
from oriste.core.transactions import account_transaction

NOON = datetime(2027, 1, 11, 12, tzinfo=UTC)
EARLIER = NOON - timedelta(hours=1)
LANDLINE, FIRST_MOBILE, SECOND_MOBILE = "+302100000101", "+306940000101", "+306940000102"


@pytest.fixture
def client(account):
    return ClientFactory(account=account, phones=[LANDLINE, FIRST_MOBILE, SECOND_MOBILE])


def record_item(client, *, kind=ActivityKind.INCOMING_MESSAGE, occurred_at=NOON, **options):
    item_id = uuid4()
    record_activity(client, kind=kind, item_id=item_id, occurred_at=occurred_at, **options)
    return item_id


def summarize_call(client, call_id, text):
    with account_transaction(client.account_id):
        refresh_preview(client.id, kind=ActivityKind.CALL_SUMMARY, item_id=call_id, text=text)
    client.refresh_from_db()


def delete_item(client, item_id):
    with account_transaction(client.account_id):
        clear_preview(client.id, item_id=item_id)
    client.refresh_from_db()


def test_late_older_item_is_unread_but_keeps_the_newer_preview(client):
    record_item(client, text="νέο")

    record_item(client, text="παλιό", occurred_at=EARLIER, is_unread=True)

    assert (client.preview_text, client.last_activity_at, client.unread_count) == ("νέο", NOON, 1)


def test_item_is_counted_on_a_client_that_an_earlier_transaction_read(client):
    with account_transaction(client.account_id):
        stale_client = Client.objects.get()
    record_item(client, is_unread=True)

    record_item(stale_client, is_unread=True)

    assert Client.objects.get().unread_count == 2


def test_items_are_counted_on_two_instances_of_a_client_in_one_transaction(client):
    with account_transaction(client.account_id):
        for instance in [Client.objects.get(), Client.objects.get()]:
            record_item(instance, is_unread=True)

    assert Client.objects.get().unread_count == 2


def test_preview_is_one_short_line(client):
    record_item(client, text="πρώτη\nγραμμή " + "α" * 500)

    assert client.preview_text.startswith("πρώτη γραμμή")
    assert len(client.preview_text) == MAX_PREVIEW_LENGTH


def test_refresh_rewrites_the_preview_without_reordering(client):
    call_id = record_item(client, kind=ActivityKind.INCOMING_CALL)

    summarize_call(client, call_id, "Διαρροή")

    assert (client.preview_kind, client.preview_text, client.last_activity_at) == ("call_summary", "Διαρροή", NOON)


def test_refresh_of_an_older_item_changes_nothing(client):
    call_id = record_item(client, kind=ActivityKind.INCOMING_CALL, occurred_at=EARLIER)
    record_item(client, text="Ευχαριστώ")

    summarize_call(client, call_id, "Διαρροή")

    assert client.preview_text == "Ευχαριστώ"


def test_deleting_the_only_item_takes_the_thread_out_of_the_inbox(client):
    delete_item(client, record_item(client, text="Κωδικός πόρτας"))

    assert (client.preview_kind, client.preview_text, client.last_activity_at) == ("", "", None)


def test_deleting_the_latest_item_shows_the_previous_one_as_it_is_now(client):
    call_id = record_item(client, kind=ActivityKind.INCOMING_CALL, occurred_at=EARLIER)
    note_id = record_item(client, kind=ActivityKind.NOTE, text="Κωδικός πόρτας")
    summarize_call(client, call_id, "Διαρροή")

    delete_item(client, note_id)

    assert (client.preview_kind, client.preview_text, client.last_activity_at) == ("call_summary", "Διαρροή", EARLIER)


def test_deleted_older_item_never_returns_to_the_preview(client):
    older_id = record_item(client, text="Κωδικός πόρτας", occurred_at=EARLIER)
    latest_id = record_item(client)

    delete_item(client, older_id)
    delete_item(client, latest_id)

    assert client.preview_text == ""


def test_sms_goes_to_the_first_mobile_by_default(client):
    assert client.sms_phone == FIRST_MOBILE


def test_sms_goes_to_the_mobile_last_used_even_after_a_landline_call(client):
    record_item(client, phone=SECOND_MOBILE, occurred_at=EARLIER)
    record_item(client, phone=LANDLINE)

    assert client.sms_phone == SECOND_MOBILE


def test_read_queued_offline_leaves_a_later_item_unread(api, client):
    record_item(client, is_unread=True)
    record_item(client, is_unread=True)

    assert api.patch(f"/clients/{client.id}", {"readCount": 1}).json()["unreadCount"] == 1


def test_stale_read_from_another_phone_makes_nothing_unread(api, client):
    record_item(client, is_unread=True)
    api.patch(f"/clients/{client.id}", {"readCount": 1})

    assert api.patch(f"/clients/{client.id}", {"readCount": 0}).json()["unreadCount"] == 0


def test_read_count_cannot_cover_future_items(api, client):
    api.patch(f"/clients/{client.id}", {"readCount": 99})

    record_item(client, is_unread=True)

    assert client.unread_count == 1


def test_reading_keeps_the_missed_call_flag(api, client):
    record_item(client, kind=ActivityKind.MISSED_CALL, is_unread=True)

    assert api.patch(f"/clients/{client.id}", {"readCount": 1}).json()["hasMissedCall"] is True


def test_reading_the_hidden_number_thread_clears_its_missed_call_flag(api, account):
    client = get_or_create_client(account, None)
    record_item(client, kind=ActivityKind.MISSED_CALL, is_unread=True)

    assert api.patch(f"/clients/{client.id}", {"readCount": 1}).json()["hasMissedCall"] is False


def test_blocking_clears_the_missed_call_flag(api, client):
    record_item(client, kind=ActivityKind.MISSED_CALL)

    assert api.patch(f"/clients/{client.id}", {"isBlocked": True}).json()["hasMissedCall"] is False
