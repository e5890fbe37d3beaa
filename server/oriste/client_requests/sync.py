from oriste.client_requests.models import get_requests_with_photo_ids
from oriste.client_requests.serializers import RequestLinkSerializer
from oriste.core.collections import register_collection, select_columns

register_collection(
    "requests",
    RequestLinkSerializer,
    select_columns(RequestLinkSerializer, "photo_ids", queryset=get_requests_with_photo_ids()),
)
