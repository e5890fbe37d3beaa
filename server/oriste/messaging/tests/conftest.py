from datetime import timedelta

import pytest
from django.utils import timezone

from oriste.clients.tests.factories import ClientFactory
from oriste.messaging.jobs import send_due_messages


@pytest.fixture
def maria(account):
    return ClientFactory(account=account, name="Μαρία Παπαδάκη", phones=["+306940000101"])


@pytest.fixture
def run_sweep(commit, time_machine):
    """Runs the periodic job, and the jobs that it enqueues, after the given timedelta arguments have elapsed."""

    def run_sweep_after(**elapsed):
        time_machine.move_to(timezone.now() + timedelta(**elapsed))
        with commit():
            send_due_messages()

    return run_sweep_after
