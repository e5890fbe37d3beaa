"""Additions to the OpenAPI file that drf-spectacular cannot derive from the views."""

import inspect
from typing import Any

from django.apps import apps
from django.db.models import Choices
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.settings import spectacular_settings
from drf_spectacular.utils import OpenApiParameter
from rest_framework import serializers

from oriste.core.events import EventType
from oriste.core.serializers import CamelCaseSerializer


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.CharField()
    detail = serializers.CharField()
    attr = serializers.CharField(allow_null=True)


class ErrorEnvelopeSerializer(CamelCaseSerializer):
    type = serializers.CharField()
    errors = ErrorSerializer(many=True)  # type: ignore[assignment]


class EventSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(EventType.choices)
    version = serializers.IntegerField()
    record_id = serializers.UUIDField(allow_null=True)
    client_id = serializers.UUIDField(allow_null=True)


class OperationSchema(AutoSchema):
    def get_operation(self, *args: Any, **kwargs: Any) -> Any:
        operation = super().get_operation(*args, **kwargs)
        if operation:
            envelope = self.resolve_serializer(ErrorEnvelopeSerializer(), "response").ref
            error_response = {"description": "Refused", "content": {"application/json": {"schema": envelope}}}
            operation["responses"]["4XX"] = error_response
            if self.is_account_write():
                operation["responses"].setdefault("204", {"description": "The Idempotency-Key was already applied"})
        return operation

    def get_override_parameters(self) -> list[Any]:
        if self.is_account_write():
            return [OpenApiParameter("Idempotency-Key", {"type": "string", "format": "uuid"}, OpenApiParameter.HEADER)]
        return []

    def is_account_write(self) -> bool:
        handler = getattr(self.view, getattr(self.view, "action", None) or self.method.lower())
        return hasattr(handler, "is_account_write")

    def _map_basic_serializer(self, serializer: Any, direction: Any) -> Any:
        schema = super()._map_basic_serializer(serializer, direction)  # type: ignore[no-untyped-call]
        # A response carries every field, including those that a request may omit.
        if direction == "response" and "properties" in schema:
            schema["required"] = sorted(schema["properties"])
        return schema


def name_enums_after_choices(endpoints: Any) -> Any:
    """Names each enum component after its Choices class, since field names such as `status` collide."""
    choices_classes: list[type[Choices]] = [EventType]
    for app_config in apps.get_app_configs():
        if app_config.name.startswith("oriste.") and app_config.models_module:
            members = inspect.getmembers(app_config.models_module, inspect.isclass)
            choices_classes += [member for _, member in members if issubclass(member, Choices) and member.choices]
    for choices_class in choices_classes:
        spectacular_settings.ENUM_NAME_OVERRIDES[f"{choices_class.__name__}Enum"] = choices_class.choices
    return endpoints


def add_event_component(result: Any, generator: Any, **kwargs: Any) -> Any:
    """Adds the WebSocket's payload, which no HTTP operation refers to."""
    schema = OperationSchema()
    schema.view = generator.create_view(generator.endpoints[0][3], "GET")
    schema.registry = generator.registry
    schema.resolve_serializer(EventSerializer(), "response")
    result["components"] = generator.registry.build({})
    return result
