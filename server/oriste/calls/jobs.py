from datetime import timedelta

from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from oriste.calls import summary_jobs  # noqa: F401 - Celery discovers only this module.
from oriste.calls.lifecycle import CallEnding, end_call
from oriste.calls.limits import MAX_CALL_DURATION, RING_TIMEOUT
from oriste.calls.models import Call, CallDirection, CallPhase, EndReason
from oriste.core.jobs import schedule_job
from oriste.core.transactions import account_transaction

# The age at which Asterisk has certainly taken a call out of each phase. See extensions.conf for its timeouts.
MAX_AGE_BY_STATE = {
    (CallDirection.INCOMING, CallPhase.RINGING): RING_TIMEOUT + timedelta(seconds=5),
    (CallDirection.INCOMING, CallPhase.CONNECTING): timedelta(minutes=2),
    (CallDirection.INCOMING, CallPhase.ACTIVE): MAX_CALL_DURATION + timedelta(minutes=5),
    (CallDirection.OUTGOING, CallPhase.CONNECTING): timedelta(seconds=30),
    (CallDirection.OUTGOING, CallPhase.RINGING): timedelta(minutes=2),
    (CallDirection.OUTGOING, CallPhase.ACTIVE): MAX_CALL_DURATION + timedelta(minutes=5),
}


def build_presumed_ending(call: Call) -> CallEnding:
    if call.answered_at:
        # The talk time is unknown until the call's record arrives.
        return CallEnding(reason=EndReason.FAILED, answered_at=call.answered_at, ended_at=call.answered_at)
    reason = EndReason.NO_ANSWER if call.phase == CallPhase.RINGING else EndReason.FAILED
    return CallEnding(reason=reason, ended_at=timezone.now())


@shared_task
def end_stuck_calls() -> None:
    """Ends the calls whose end Asterisk has not reported."""
    now = timezone.now()
    is_overdue = Q()
    for (direction, phase), max_age in MAX_AGE_BY_STATE.items():
        is_overdue |= Q(direction=direction, phase=phase, created_at__lt=now - max_age)
    stuck_calls = Call.objects.exclude(phase=CallPhase.ENDED).filter(is_overdue)
    for call_id, account_id in stuck_calls.values_list("id", "account_id"):
        with account_transaction(account_id):
            if call := stuck_calls.filter(pk=call_id).first():
                end_call(call, build_presumed_ending(call))


schedule_job(end_stuck_calls, 10)
