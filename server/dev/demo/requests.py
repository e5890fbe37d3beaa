from datetime import timedelta
from typing import Any

from django.utils import timezone

from dev.demo.clients import get_demo_client
from dev.fault_pictures import draw_fault_pictures
from oriste.accounts.models import Account
from oriste.client_requests.models import ClientRequest, RequestKind, RequestStatus
from oriste.client_requests.services import REQUEST_LIFETIME
from oriste.client_requests.uploads import store_files
from oriste.clients.activity import record_activity
from oriste.clients.models import ActivityKind
from oriste.core.staged_files import keep_files, stage_files

MESSAGES = {
    RequestKind.PHOTO: "Στείλτε μας φωτογραφίες της βλάβης, για να έρθουμε προετοιμασμένοι.",
    RequestKind.DETAILS: "Συμπληρώστε τα στοιχεία σας, για να σας βρούμε εύκολα.",
}


def create_demo_rows(account: Account) -> None:
    pictures = draw_fault_pictures()
    request = create_request(account, "maria", RequestKind.PHOTO, timedelta(minutes=190), status=RequestStatus.ANSWERED)
    with stage_files() as files:
        for index, picture in enumerate(pictures):
            photo = store_files(files, request, picture)
            photo.index = index
            keep_files(photo.image.name, photo.thumbnail.name)
            photo.save()
    record_request(request, ActivityKind.PHOTOS_RECEIVED, count=len(pictures), is_unread=True)

    request = create_request(
        account,
        "vasilis",
        RequestKind.DETAILS,
        timedelta(days=2),
        status=RequestStatus.ANSWERED,
        answered_data={"name": "Βασίλης Τσακίρης", "address": "Γαλατσίου 92, 4ος όροφος", "email": "vt@example.com"},
        applied_fields=["email"],
    )
    request.client.email = "vt@example.com"
    request.client.save(update_fields=["email"])
    record_request(request, ActivityKind.DETAILS_RECEIVED)

    record_request(create_request(account, "dimitra", RequestKind.PHOTO, timedelta(days=1)), ActivityKind.PHOTO_REQUEST)
    record_request(
        create_request(account, "anna", RequestKind.DETAILS, timedelta(days=3)), ActivityKind.DETAILS_REQUEST
    )
    request = create_request(account, "alekos", RequestKind.PHOTO, timedelta(days=10), status=RequestStatus.EXPIRED)
    record_request(request, ActivityKind.PHOTO_REQUEST)


def create_request(
    account: Account, client_key: str, kind: RequestKind, age: timedelta, **fields: Any
) -> ClientRequest:
    created_at = timezone.now() - age
    is_answered = fields.get("status") == RequestStatus.ANSWERED
    return ClientRequest.objects.create(
        account=account,
        client=get_demo_client(account, client_key),
        kind=kind,
        message=f"{account.business_name}: {MESSAGES[kind]}",
        created_at=created_at,
        expires_at=created_at + REQUEST_LIFETIME,
        answered_at=created_at + timedelta(minutes=6) if is_answered else None,
        **fields,
    )


def record_request(request: ClientRequest, kind: ActivityKind, **options: Any) -> None:
    occurred_at = request.answered_at or request.created_at
    record_activity(request.client, kind=kind, item_id=request.id, occurred_at=occurred_at, **options)
