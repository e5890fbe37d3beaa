from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from oriste.accounts.authentication import get_account
from oriste.core.serializers import parse_input
from oriste.sync.pages import read_page
from oriste.sync.serializers import SyncPageSerializer, SyncQuerySerializer

# One instance serves every request, so the fields of the collections are built once.
page_serializer = SyncPageSerializer()


class SyncView(APIView):
    @extend_schema(parameters=[SyncQuerySerializer], responses=SyncPageSerializer)
    def get(self, request: Request) -> Response:
        cursor = parse_input(SyncQuerySerializer, request.query_params).get("cursor")
        page = read_page(get_account(request).sync_counter, cursor)
        values = {
            "cursor": page.cursor,
            "version": page.cursor.version,
            "latest_version": page.latest_version,
            "has_more": page.cursor.version < page.latest_version,
            "reset": page.reset,
            **page.rows,
        }
        return Response(page_serializer.to_representation(values))
