"""The routes that Asterisk's dialplan, its account lookups and the uploader call. Replies are form-encoded."""

from collections.abc import Mapping
from urllib.parse import quote, urlencode

from django.http import HttpResponse
from django.utils.decorators import method_decorator
from rest_framework.parsers import FormParser, MultiPartParser
from rest_framework.request import Request
from rest_framework.views import APIView

from oriste.calls.asterisk import instructions
from oriste.calls.asterisk.serializers import (
    CallRecordSerializer,
    CallReferenceSerializer,
    IncomingCallSerializer,
    OutgoingInviteSerializer,
)
from oriste.calls.incoming import find_called_account, receive_call
from oriste.calls.models import CallStatus
from oriste.calls.outgoing import start_dialing
from oriste.calls.recordings import store_call_audio
from oriste.calls.records import apply_call_record, apply_talk_start, find_call
from oriste.calls.sip_accounts import build_pjsip_object, find_valid_credential
from oriste.core.callback_authentication import require_callback_secret
from oriste.core.serializers import parse_input


@method_decorator(require_callback_secret("ASTERISK_CALLBACK_SECRET"), name="dispatch")
class CallbackView(APIView):
    authentication_classes = []
    permission_classes = []
    parser_classes = [FormParser, MultiPartParser]
    schema = None


def build_form_response(fields: Mapping[str, str | int]) -> HttpResponse:
    return HttpResponse(urlencode(fields, quote_via=quote), content_type="text/plain")


class IncomingCallView(CallbackView):
    def post(self, request: Request) -> HttpResponse:
        fields = parse_input(IncomingCallSerializer, request.data)
        account = find_called_account(fields["to_number"])
        if account is None:
            return build_form_response(instructions.UNKNOWN_NUMBER)
        call = receive_call(account, provider_id=fields["provider_id"], from_number=fields["from_number"])
        return build_form_response(instructions.build_incoming_instruction(call))


class CallProgressView(CallbackView):
    def post(self, request: Request) -> HttpResponse:
        call = find_call(parse_input(CallReferenceSerializer, request.data)["provider_id"])
        return build_form_response(instructions.build_incoming_instruction(call))


class OutgoingCallView(CallbackView):
    def post(self, request: Request) -> HttpResponse:
        serializer = OutgoingInviteSerializer(data=request.data)
        # The phone supplies call_id, so an invalid one is a refusal and not a failure of the callback.
        if not serializer.is_valid():
            return build_form_response(instructions.REFUSED)
        fields = serializer.validated_data
        credential = find_valid_credential(fields["endpoint"])
        if credential is None:
            return build_form_response(instructions.REFUSED)
        call = start_dialing(credential.device, call_id=fields["call_id"], provider_id=fields["provider_id"])
        return build_form_response(instructions.build_outgoing_instruction(call))


class CallAnsweredView(CallbackView):
    def post(self, request: Request) -> HttpResponse:
        apply_talk_start(parse_input(CallReferenceSerializer, request.data)["provider_id"])
        return HttpResponse(status=204)


class CallEndedView(CallbackView):
    """The dialplan posts the record at once, and the uploader posts it again with the audio."""

    def post(self, request: Request) -> HttpResponse:
        serializer = CallRecordSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        call = apply_call_record(serializer.build_record())
        caller_audio = serializer.validated_data.get("caller_audio")
        callee_audio = serializer.validated_data.get("callee_audio")
        if call and call.status == CallStatus.ANSWERED and caller_audio and callee_audio:
            if call.is_incoming:
                store_call_audio(call, client_audio=caller_audio, technician_audio=callee_audio)
            else:
                store_call_audio(call, client_audio=callee_audio, technician_audio=caller_audio)
        return HttpResponse(status=204)


class PjsipObjectView(CallbackView):
    """Implements the `single` lookup of res_config_curl."""

    def post(self, request: Request, object_type: str) -> HttpResponse:
        return build_form_response(build_pjsip_object(object_type, request.POST.get("id", "")))


class PjsipListView(CallbackView):
    """Implements the `multi` lookup. The list is empty, so that Asterisk holds no account between requests."""

    def post(self, request: Request) -> HttpResponse:
        return build_form_response({})
