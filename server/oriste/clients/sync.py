from oriste.clients.serializers import ClientSerializer
from oriste.core.collections import register_collection

register_collection("clients", ClientSerializer)
