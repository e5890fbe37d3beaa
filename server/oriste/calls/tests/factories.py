from datetime import timedelta

import factory
from django.utils import timezone

from oriste.calls.models import Call, CallDirection, CallPhase, CallStatus, EndReason
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.factories import SyncedFactory


class CallFactory(SyncedFactory):
    """An ended, answered incoming call. Pass `client` to choose the account."""

    class Meta:
        model = Call

    client = factory.SubFactory(ClientFactory)
    account = factory.SelfAttribute("client.account")
    direction = CallDirection.INCOMING
    from_number = "+306940000101"
    to_number = "+302100000100"
    phase = CallPhase.ENDED
    status = CallStatus.ANSWERED
    end_reason = EndReason.COMPLETED
    duration_sec = 120
    started_at = factory.LazyFunction(timezone.now)
    answered_at = factory.LazyAttribute(lambda call: call.started_at if call.status == CallStatus.ANSWERED else None)
    ended_at = factory.LazyAttribute(lambda call: call.started_at + timedelta(seconds=call.duration_sec))
