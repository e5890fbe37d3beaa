from typing import Any

from rest_framework import serializers

from oriste.accounts.authentication import get_device
from oriste.accounts.models import Device, Language, Platform
from oriste.accounts.serializers.account import AccountSerializer
from oriste.core.serializers import CamelCaseModelSerializer, CamelCaseSerializer


class LowercaseEmailField(serializers.EmailField):
    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class SignInCodeSerializer(CamelCaseSerializer):
    email = LowercaseEmailField(max_length=254)
    language = serializers.ChoiceField(Language.choices, default=Language.GREEK)


class VerificationSerializer(CamelCaseSerializer):
    email = LowercaseEmailField(max_length=254)
    code = serializers.CharField(max_length=20)
    device_name = serializers.CharField(max_length=100, allow_blank=True, default="")
    platform = serializers.ChoiceField(Platform.choices, required=False)

    def validate_code(self, code: str) -> str:
        return "".join(code.split())


class SessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    device_id = serializers.UUIDField()
    account = AccountSerializer()


class DeviceSerializer(CamelCaseModelSerializer[Device]):
    is_current = serializers.SerializerMethodField()

    class Meta:
        model = Device
        fields = ["id", "name", "platform", "last_seen_at", "created_at", "is_current"]

    def get_is_current(self, device: Device) -> bool:
        return device == get_device(self.context["request"])


class DeviceTokensSerializer(CamelCaseModelSerializer[Device]):
    class Meta:
        model = Device
        fields = ["platform", "push_token", "voip_token"]
