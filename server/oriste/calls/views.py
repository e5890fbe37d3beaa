from typing import Any
from uuid import uuid4

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from oriste.accounts.authentication import get_device
from oriste.calls.incoming import answer_call
from oriste.calls.lifecycle import decline_call
from oriste.calls.models import Call
from oriste.calls.outgoing import create_outgoing_call
from oriste.calls.serializers import CallSerializer, OutgoingCallSerializer, SipCredentialsSerializer
from oriste.calls.sip_accounts import issue_sip_credentials
from oriste.core.views import ReadOnlySyncedViewSet, account_write


class CallViewSet(ReadOnlySyncedViewSet[Call]):
    queryset = Call.objects.defer("transcript")
    serializer_class = CallSerializer

    @extend_schema(request=OutgoingCallSerializer, responses={201: CallSerializer})
    @account_write
    def create(self, request: Request) -> Response:
        serializer = OutgoingCallSerializer(data=request.data, context=self.get_serializer_context())
        serializer.is_valid(raise_exception=True)
        values = serializer.validated_data
        call = create_outgoing_call(
            get_device(request), call_id=values.get("id", uuid4()), to_number=values["to_number"]
        )
        return Response(CallSerializer(call).data, status=status.HTTP_201_CREATED)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    @account_write
    def answer(self, request: Request, **kwargs: Any) -> Response:
        call = self.get_object()
        answer_call(call, device_id=get_device(request).id)
        return Response(CallSerializer(call).data)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    @account_write
    def decline(self, request: Request, **kwargs: Any) -> Response:
        call = self.get_object()
        decline_call(call, device_id=get_device(request).id)
        return Response(CallSerializer(call).data)


class SipCredentialsView(APIView):
    @extend_schema(request=None, responses=SipCredentialsSerializer)
    def post(self, request: Request) -> Response:
        return Response(SipCredentialsSerializer(issue_sip_credentials(get_device(request))).data)
