from django.http import HttpResponse
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from oriste.accounts.authentication import get_account
from oriste.core.serializers import parse_input
from oriste.reports.exports import ROW_GENERATORS, write_csv
from oriste.reports.serializers import WeeklyReportSerializer, WeekQuerySerializer
from oriste.reports.weekly import WEEK, compute_week_totals, get_week_start


class WeeklyReportView(APIView):
    @extend_schema(parameters=[WeekQuerySerializer], responses=WeeklyReportSerializer)
    def get(self, request: Request) -> Response:
        account = get_account(request)
        query = parse_input(WeekQuerySerializer, request.query_params)
        week_start = get_week_start(query.get("week") or timezone.localdate(timezone=account.zone))
        report = {
            "week_start": week_start,
            "totals": compute_week_totals(account, week_start),
            "previous_totals": compute_week_totals(account, week_start - WEEK),
        }
        return Response(WeeklyReportSerializer(report).data)


class ExportView(APIView):
    @extend_schema(
        parameters=[OpenApiParameter("collection", str, OpenApiParameter.PATH, enum=list(ROW_GENERATORS))],
        responses={(200, "text/csv"): OpenApiTypes.STR},
    )
    def get(self, request: Request, collection: str) -> HttpResponse:
        if collection not in ROW_GENERATORS:
            raise NotFound(f"collection must be one of {', '.join(ROW_GENERATORS)}.")
        response = HttpResponse(content_type="text/csv; charset=utf-8", headers={"Cache-Control": "private, no-store"})
        write_csv(response, get_account(request), collection)
        return response
