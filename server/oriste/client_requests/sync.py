from oriste.client_requests.models import get_requests_with_photo_ids
from oriste.client_requests.serializers import RequestLinkSerializer
from oriste.core.collections import register_collection

register_collection("requests", RequestLinkSerializer, get_requests_with_photo_ids())
