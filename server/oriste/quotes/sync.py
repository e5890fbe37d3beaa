from oriste.core.collections import register_collection
from oriste.quotes.serializers import QuoteSerializer

register_collection("quotes", QuoteSerializer)
