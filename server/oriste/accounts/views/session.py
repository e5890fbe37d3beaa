from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from oriste.accounts.authentication import get_account, get_device
from oriste.accounts.devices import create_device, revoke_device, update_device
from oriste.accounts.models import Device
from oriste.accounts.push import get_signed_in_devices
from oriste.accounts.serializers.session import (
    DeviceSerializer,
    DeviceTokensSerializer,
    SessionSerializer,
    SignInCodeSerializer,
    VerificationSerializer,
)
from oriste.accounts.sign_in import send_sign_in_code, verify_sign_in_code
from oriste.core.rate_limits import get_client_ip
from oriste.core.serializers import parse_input
from oriste.core.views import AccountViewSet, DestroyMixin, account_write


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()


class SignInCodeView(PublicView):
    @extend_schema(request=SignInCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        send_sign_in_code(**parse_input(SignInCodeSerializer, request.data), client_ip=get_client_ip(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerificationView(PublicView):
    @extend_schema(request=VerificationSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        values = parse_input(VerificationSerializer, request.data)
        account = verify_sign_in_code(email=values["email"], code=values["code"])
        device, token = create_device(account, name=values["device_name"], platform=values.get("platform"))
        return Response(SessionSerializer({"token": token, "device_id": device.id, "account": account}).data)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    @account_write
    def post(self, request: Request) -> Response:
        revoke_device(get_device(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class DeviceViewSet(mixins.ListModelMixin, DestroyMixin, AccountViewSet[Device]):
    queryset = Device.objects.none()
    serializer_class = DeviceSerializer

    def get_queryset(self) -> QuerySet[Device]:
        return get_signed_in_devices(get_account(self.request)).order_by("-last_seen_at")

    def perform_destroy(self, instance: Device) -> None:
        revoke_device(instance)

    @extend_schema(request=DeviceTokensSerializer, responses={204: None})
    @action(methods=["patch"], detail=False)
    def current(self, request: Request) -> Response:
        update_device(get_device(request), **parse_input(DeviceTokensSerializer, request.data, partial=True))
        return Response(status=status.HTTP_204_NO_CONTENT)
