from dev.outbox import record_sent
from dev.switches import is_switch_on
from oriste.messaging.delivery import record_status
from oriste.messaging.models import MessageStatus, SmsFailureReason
from oriste.providers.sms import OutgoingSms, SmsOutcomeUnknownError, SmsRefusedError


class RecordingSmsBackend:
    """Records each SMS and reports it delivered. A switch, scoped to either number, selects another outcome."""

    def send(self, sms: OutgoingSms) -> None:
        numbers = (sms.from_number, sms.to_number)
        if is_switch_on("sms-refused", *numbers):
            raise SmsRefusedError("The sms-refused switch is on.")

        record_sent("sms", to=sms.to_number, body=sms.body)
        if is_switch_on("sms-timeout", *numbers):
            raise SmsOutcomeUnknownError("The sms-timeout switch is on.")
        if is_switch_on("sms-undeliverable", *numbers):
            record_status(sms.message_id, MessageStatus.FAILED, SmsFailureReason.UNDELIVERABLE)
        elif not is_switch_on("sms-unreported", *numbers):
            record_status(sms.message_id, MessageStatus.DELIVERED)
