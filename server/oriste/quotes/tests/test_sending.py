from datetime import timedelta

import time_machine

from dev.outbox import get_sent
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.responses import get_error_code
from oriste.quotes.jobs import expire_due_quotes
from oriste.quotes.lifecycle import record_client_decision
from oriste.quotes.tests.factories import create_draft_quote, create_sent_quote, get_stored_status


def post_send_request(api, quote, channel="sms"):
    return api.post(f"/quotes/{quote.id}/send", {"channel": channel, "message": "Η προσφορά μας:"})


def test_sms_carries_the_message_and_the_link(api, account):
    quote = create_draft_quote(account)

    response = post_send_request(api, quote)

    assert response.json()["status"] == "sent"
    assert [(sms["to"], sms["body"]) for sms in get_sent("sms")] == [
        (quote.client.phones[0], f"Η προσφορά μας:\n{quote.public_url}")
    ]


def test_viber_locks_the_quote_and_sends_no_sms(api, account):
    response = post_send_request(api, create_draft_quote(account), channel="viber_share")

    assert response.json()["status"] == "sent"
    assert get_sent("sms") == []


def test_refused_sms_leaves_the_quote_a_draft(api, account):
    quote = create_draft_quote(account, client=ClientFactory(account=account, phones=["+302100000199"]))

    assert get_error_code(post_send_request(api, quote)) == "no_mobile"
    assert get_stored_status(quote) == "draft"


def test_sending_again_does_not_extend_the_validity(api, account):
    quote = create_draft_quote(account)
    first_expiry = post_send_request(api, quote).json()["expiresAt"]

    with time_machine.travel(timedelta(days=2)):
        assert post_send_request(api, quote).json()["expiresAt"] == first_expiry

    assert len(get_sent("sms")) == 2


def test_expired_quote_cannot_be_sent_again(api, account):
    quote = create_sent_quote(account, valid_days=1)

    with time_machine.travel(timedelta(days=3)):
        assert get_error_code(post_send_request(api, quote)) == "quote_closed"


def test_quote_is_valid_to_the_end_of_its_last_local_day_across_the_clock_change(account):
    with time_machine.travel("2027-03-21T22:30Z"):  # 22 March in Athens
        quote = create_sent_quote(account, valid_days=7)

    with time_machine.travel("2027-03-29T20:59Z"):
        expire_due_quotes()
        assert get_stored_status(quote) == "sent"
    with time_machine.travel("2027-03-29T21:00Z"):
        expire_due_quotes()
        assert get_stored_status(quote) == "expired"


def test_decided_quote_does_not_expire(account):
    quote = create_sent_quote(account)
    record_client_decision(quote=quote, decision="accepted")

    with time_machine.travel(timedelta(days=40)):
        expire_due_quotes()

    assert get_stored_status(quote) == "accepted"


def test_unsent_revision_leaves_the_original_open(account):
    original = create_sent_quote(account)

    create_draft_quote(account, client=original.client, revision_of=original)

    assert get_stored_status(original) == "sent"


def test_sending_a_revision_expires_the_undecided_original(account):
    original = create_sent_quote(account)

    create_sent_quote(account, client=original.client, revision_of=original)

    assert (get_stored_status(original), original.is_superseded) == ("expired", True)


def test_sending_a_revision_keeps_an_accepted_original(account):
    original = create_sent_quote(account)
    record_client_decision(quote=original, decision="accepted")

    create_sent_quote(account, client=original.client, revision_of=original)

    assert get_stored_status(original) == "accepted"


def test_revision_of_any_earlier_version_expires_the_open_one(account):
    first = create_sent_quote(account)
    second = create_sent_quote(account, client=first.client, revision_of=first)
    third = create_sent_quote(account, client=first.client, revision_of=second)

    fourth = create_sent_quote(account, client=first.client, revision_of=first)

    assert (get_stored_status(third), get_stored_status(fourth)) == ("expired", "sent")
