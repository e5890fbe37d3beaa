from oriste.calls.models import Call
from oriste.calls.serializers import CallSerializer
from oriste.core.collections import register_collection

register_collection("calls", CallSerializer, Call.objects.defer("transcript"))
