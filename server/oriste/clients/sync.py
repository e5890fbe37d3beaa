from oriste.clients.serializers import ClientSerializer
from oriste.core.collections import register_collection, select_columns

register_collection(
    "clients", ClientSerializer, select_columns(ClientSerializer, "last_missed_call_at", "last_contacted_at")
)
