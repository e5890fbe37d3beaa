from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from oriste.core.serializers import parse_input
from oriste.core.views import SyncedViewSet, account_write
from oriste.quotes.drafts import create_draft, delete_draft, update_draft
from oriste.quotes.lifecycle import record_phone_decision, send_quote
from oriste.quotes.models import Quote
from oriste.quotes.serializers import QuoteSerializer, RecordDecisionSerializer, SendQuoteSerializer


class QuoteViewSet(SyncedViewSet[Quote]):
    queryset = Quote.objects.all()
    serializer_class = QuoteSerializer

    def perform_create(self, serializer: BaseSerializer[Quote]) -> None:
        serializer.instance = create_draft(**serializer.validated_data)

    def perform_update(self, serializer: BaseSerializer[Quote]) -> None:
        assert serializer.instance is not None
        update_draft(quote=serializer.instance, **serializer.validated_data)

    def perform_destroy(self, instance: Quote) -> None:
        delete_draft(quote=instance)

    @extend_schema(request=SendQuoteSerializer)
    @action(["post"], detail=True)
    @account_write
    def send(self, request: Request, pk: UUID) -> Response:
        quote = self.get_object()
        send_quote(quote=quote, **parse_input(SendQuoteSerializer, request.data))
        return Response(self.get_serializer(quote).data)

    @extend_schema(request=RecordDecisionSerializer)
    @action(["post"], detail=True, url_path="decision")
    @account_write
    def record_decision(self, request: Request, pk: UUID) -> Response:
        quote = self.get_object()
        record_phone_decision(quote=quote, decision=parse_input(RecordDecisionSerializer, request.data)["status"])
        return Response(self.get_serializer(quote).data)
