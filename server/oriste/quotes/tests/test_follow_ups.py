from datetime import timedelta

import time_machine

from oriste.clients.tests.factories import ClientFactory
from oriste.quotes.jobs import create_due_follow_ups
from oriste.quotes.lifecycle import record_client_decision
from oriste.quotes.tests.factories import create_sent_quote
from oriste.tasks.models import Task


def run_job_after(**duration):
    with time_machine.travel(timedelta(**duration)):
        create_due_follow_ups()


def test_no_task_before_three_days(account):
    create_sent_quote(account)

    run_job_after(days=2, hours=23)

    assert not Task.objects.exists()


def test_undecided_quote_gets_a_task_with_a_drafted_message(account):
    quote = create_sent_quote(account)

    run_job_after(days=3)

    task = Task.objects.get()
    assert (task.kind, task.client, task.title) == ("follow_up", quote.client, f"Ρώτα για την προσφορά {quote.number}")
    assert task.message_draft.endswith(quote.public_url)


def test_deleted_task_is_not_created_again(api, account):
    create_sent_quote(account)
    run_job_after(days=3)
    api.delete(f"/tasks/{Task.objects.get().id}")

    run_job_after(days=4)

    assert not Task.objects.exists()


def test_decided_quote_gets_no_task(account):
    record_client_decision(quote=create_sent_quote(account), decision="declined")

    run_job_after(days=3)

    assert not Task.objects.exists()


def test_blocked_client_gets_no_task(account):
    create_sent_quote(account, client=ClientFactory(account=account, is_blocked=True))

    run_job_after(days=3)

    assert not Task.objects.exists()


def test_decision_closes_the_task(account):
    quote = create_sent_quote(account)
    run_job_after(days=3)

    record_client_decision(quote=quote, decision="accepted")

    assert Task.objects.get().done


def test_sending_a_revision_closes_the_task(account):
    quote = create_sent_quote(account)
    run_job_after(days=3)

    create_sent_quote(account, client=quote.client, revision_of=quote)

    assert Task.objects.get().done
