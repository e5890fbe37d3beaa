from datetime import timedelta
from typing import Any
from uuid import UUID

from django.utils import timezone

from oriste.accounts.push import send_push
from oriste.client_requests.models import ClientRequest, DetailsField, RequestKind, RequestStatus
from oriste.clients.activity import record_activity
from oriste.clients.models import ActivityKind
from oriste.clients.services import save_client
from oriste.core.events import EventType, publish_event
from oriste.core.link_pages import append_link
from oriste.core.transactions import account_transaction, lock_row
from oriste.messaging.models import MessageChannel, MessageKind
from oriste.messaging.outgoing import queue_sms

REQUEST_LIFETIME = timedelta(days=7)


def create_request(*, account_id: UUID, channel: str, **fields: Any) -> ClientRequest:
    """Creates a request and sends its link by SMS. For Viber, the app shares the link after this returns."""
    with account_transaction(account_id):
        request = ClientRequest(account_id=account_id, expires_at=timezone.now() + REQUEST_LIFETIME, **fields)
        request.photo_ids = []
        request.save()
        if channel == MessageChannel.SMS:
            body = append_link(request.message, request.public_url)
            queue_sms(client=request.client, body=body, kind=MessageKind.REQUEST)
        kind = ActivityKind.PHOTO_REQUEST if request.kind == RequestKind.PHOTO else ActivityKind.DETAILS_REQUEST
        record_activity(request.client, kind=kind, item_id=request.id, occurred_at=timezone.now())
    return request


def submit_details(*, request: ClientRequest, details: dict[str, str]) -> None:
    """Stores the first answer and copies it to the client's empty fields only."""
    with lock_row(request):
        if request.status != RequestStatus.OPEN or request.is_past_expiry:
            return
        client = request.client
        request.answered_data = details
        # The hidden number thread stands for many callers, so it takes nobody's details.
        if not client.is_hidden_number:
            request.applied_fields = [
                name for name in DetailsField.values if details[name] and not getattr(client, name)
            ]
            for name in request.applied_fields:
                setattr(client, name, details[name])
            save_client(client)
        push_body = request.account.translate(el="Έστειλε στοιχεία", en="Sent their details")
        record_answer(request, kind=ActivityKind.DETAILS_RECEIVED, push_body=push_body)


def expire_request(*, request: ClientRequest) -> None:
    with account_transaction(request.account_id):
        ClientRequest.objects.filter(id=request.id, status=RequestStatus.OPEN).update(status=RequestStatus.EXPIRED)


def record_answer(request: ClientRequest, *, kind: ActivityKind, push_body: str, count: int | None = None) -> None:
    """Saves `request` as answered and notifies the technician. The caller holds the account's lock."""
    client = request.client
    request.status = RequestStatus.ANSWERED
    request.answered_at = timezone.now()
    request.save()
    record_activity(client, kind=kind, item_id=request.id, occurred_at=request.answered_at, count=count, is_unread=True)
    publish_event(request.account_id, EventType.REQUEST_ANSWERED, record_id=request.id, client_id=client.id)
    if not client.is_blocked:
        title = client.get_display_name(request.account.language)
        send_push(request.account, title=title, body=push_body, path=f"/thread/{client.id}?itemId={request.id}")
