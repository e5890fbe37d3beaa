from oriste.accounts.push import send_push
from oriste.messaging.models import Message, ScheduledMessage, SmsFailureReason


def notify_message_received(message: Message) -> None:
    is_from_service = message.client.is_hidden_number and message.phone
    title = message.phone if is_from_service else message.client.get_display_name(message.account.language)
    send_message_push(message, title=title)


def notify_send_failed(message: Message | ScheduledMessage) -> None:
    account = message.account
    if message.failure_reason == SmsFailureReason.OUTCOME_UNKNOWN:
        headline = account.translate(el="Ίσως δεν στάλθηκε SMS", en="SMS may not have been sent")
    else:
        headline = account.translate(el="Δεν παραδόθηκε SMS", en="SMS not delivered")
    send_message_push(message, title=f"{headline} · {message.client.get_display_name(account.language)}")


def send_message_push(message: Message | ScheduledMessage, *, title: str) -> None:
    send_push(
        message.account,
        title=title,
        body=message.body,
        path=f"/thread/{message.client_id}?itemId={message.id}",
    )
