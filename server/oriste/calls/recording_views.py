from typing import Any

from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from oriste.calls.models import Call
from oriste.calls.recordings import retry_summary
from oriste.calls.serializers import CallSerializer, TranscriptSerializer
from oriste.core.media import build_media_response
from oriste.core.views import AccountViewSet, account_write

RECORDING_CONTENT_TYPE = "audio/mp4"


class CallRecordingViewSet(AccountViewSet[Call]):
    queryset = Call.objects.defer("transcript")

    @extend_schema(
        responses={
            (200, RECORDING_CONTENT_TYPE): OpenApiTypes.BINARY,
            (206, RECORDING_CONTENT_TYPE): OpenApiTypes.BINARY,
        }
    )
    @action(detail=True)
    def recording(self, request: Request, **kwargs: Any) -> HttpResponseBase:
        call = self.get_object()
        if not call.recording:
            raise NotFound("The call has no recording.")
        return build_media_response(request, call.recording, RECORDING_CONTENT_TYPE)

    @extend_schema(responses=TranscriptSerializer)
    @action(detail=True, queryset=Call.objects.only("transcript"))
    def transcript(self, request: Request, **kwargs: Any) -> Response:
        return Response(TranscriptSerializer({"lines": self.get_object().transcript or []}).data)

    @extend_schema(request=None, responses={202: CallSerializer})
    @action(detail=True, methods=["post"], url_path="summary/retry")
    @account_write
    def retry(self, request: Request, **kwargs: Any) -> Response:
        call = self.get_object()
        retry_summary(call)
        return Response(CallSerializer(call).data, status=status.HTTP_202_ACCEPTED)
