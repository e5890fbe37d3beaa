from oriste.client_requests.models import ClientRequest
from oriste.client_requests.serializers import RequestLinkSerializer
from oriste.core.collections import register_collection

register_collection("requests", RequestLinkSerializer, ClientRequest.objects.prefetch_related("photos"))
