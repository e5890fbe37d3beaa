from typing import Any

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from oriste.accounts.authentication import get_account
from oriste.clients.merging import validate_no_merge_since
from oriste.clients.models import Client
from oriste.clients.serializers import ClientBatchSerializer, ClientSerializer, ClientUpdateQuerySerializer
from oriste.clients.services import create_clients, update_client
from oriste.core.serializers import parse_input
from oriste.core.views import SyncedViewSet, account_write


@extend_schema_view(partial_update=extend_schema(parameters=[ClientUpdateQuerySerializer]))
class ClientViewSet(SyncedViewSet[Client]):
    queryset = Client.objects.all()
    serializer_class = ClientSerializer

    def perform_create(self, serializer: BaseSerializer[Client]) -> None:
        serializer.instance = build_client(serializer.validated_data)
        create_clients(serializer.instance.account_id, [serializer.instance])

    def perform_update(self, serializer: BaseSerializer[Client]) -> None:
        assert serializer.instance is not None
        if "pulledVersion" in self.request.query_params:
            query = parse_input(ClientUpdateQuerySerializer, self.request.query_params.dict())
            validate_no_merge_since(serializer.instance, pulled_version=query["pulled_version"])
        update_client(serializer.instance, changes=serializer.validated_data)

    @extend_schema(responses={status.HTTP_204_NO_CONTENT: None})
    @action(detail=False, methods=["post"], url_path="batch", serializer_class=ClientBatchSerializer)
    @account_write
    def create_batch(self, request: Request) -> Response:
        """Imports contacts: all of the rows or none of them."""
        serializer = self.get_serializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        clients = [build_client({**row, "is_imported": True}) for row in serializer.validated_data["rows"]]
        create_clients(get_account(request).id, clients)
        return Response(status=status.HTTP_204_NO_CONTENT)


def build_client(fields: dict[str, Any]) -> Client:
    return Client(**{**fields, "read_count": 0})
