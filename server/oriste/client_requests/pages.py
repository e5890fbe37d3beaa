from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import get_object_or_404
from django.views.decorators.http import require_http_methods

from oriste.accounts.business import get_business
from oriste.client_requests.forms import DetailsForm
from oriste.client_requests.models import MAX_PHOTO_COUNT, ClientRequest, RequestKind
from oriste.client_requests.services import submit_details
from oriste.core.link_pages import Notice, link_page, render_link_page, render_notice
from oriste.core.photos import MAX_PHOTO_BYTE_COUNT

EXPIRED_REQUEST = Notice(
    "Ο σύνδεσμος έχει λήξει",
    "Ίσχυε για 7 ημέρες. Καλέστε μας και θα σας στείλουμε νέο με χαρά.",
    icon="clock",
    status_code=410,
)
DETAILS_RECEIVED = Notice(
    "Λάβαμε τα στοιχεία σας", "Ευχαριστούμε! Για οποιαδήποτε αλλαγή, καλέστε μας.", icon="check", tone="success"
)
PHOTOS_RECEIVED = Notice(
    "Λάβαμε τις φωτογραφίες σας", "Ευχαριστούμε! Θα τις δούμε και θα σας ενημερώσουμε.", icon="check", tone="success"
)


@link_page
@require_http_methods(["GET", "HEAD", "POST"])
def handle_request_page(request: HttpRequest, token: str) -> HttpResponse:
    client_request = get_object_or_404(ClientRequest.objects.select_related("account"), public_token=token)
    business = get_business(client_request.account)
    photo_count = client_request.photos.count()
    if notice := get_closing_notice(client_request, photo_count):
        return render_notice(request, notice, business)

    # The page's header already names the business.
    context = {"business": business, "message": client_request.message.removeprefix(f"{business.name}: ")}
    if client_request.kind == RequestKind.PHOTO:
        photo_context = {
            "page_title": "Αποστολή φωτογραφιών",
            "upload_path": f"/requests/{token}/photos",
            "photo_count": photo_count,
            "remaining_count": MAX_PHOTO_COUNT - photo_count,
            "max_byte_count": MAX_PHOTO_BYTE_COUNT,
        }
        return render_link_page(request, "client_requests/photos.html", context | photo_context)

    form = DetailsForm(request.POST if request.method == "POST" else None)
    if form.is_valid():
        submit_details(request=client_request, details=form.cleaned_data)
        return HttpResponseRedirect(request.path, status=303)
    details_context = {"page_title": "Αποστολή στοιχείων", "form": form}
    return render_link_page(request, "client_requests/details.html", context | details_context)


def get_closing_notice(client_request: ClientRequest, photo_count: int) -> Notice | None:
    """Returns the notice for a request that takes no more input, or None while it does."""
    if client_request.answered_data is not None:
        return DETAILS_RECEIVED
    if photo_count == MAX_PHOTO_COUNT:
        return PHOTOS_RECEIVED
    return EXPIRED_REQUEST if client_request.is_past_expiry else None
