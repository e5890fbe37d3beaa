from oriste.calls.serializers import CallSerializer
from oriste.core.collections import register_collection, select_columns

register_collection("calls", CallSerializer, select_columns(CallSerializer, "recording"))
