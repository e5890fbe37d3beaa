from collections.abc import Callable
from copy import deepcopy
from datetime import UTC, date, datetime
from functools import cache
from operator import attrgetter
from typing import Any, TypeVar, cast
from uuid import UUID

from django.core.exceptions import ObjectDoesNotExist
from django.db import models
from rest_framework import serializers
from rest_framework.exceptions import NotFound

from oriste.core.errors import RuleError
from oriste.core.models import Tombstone
from oriste.core.naming import to_camel_case

Row = TypeVar("Row", bound=models.Model)
FieldReader = Callable[[Any], Any]
Fields = dict[str, serializers.Field[Any, Any, Any, Any]]

UNFORMATTED_FIELD_CLASSES = (
    serializers.BooleanField,
    serializers.CharField,
    serializers.ChoiceField,
    serializers.IntegerField,
    serializers.UUIDField,
)


def validate_year(value: date) -> None:
    if not 2000 <= value.year <= 2100:
        raise RuleError("year_out_of_range", f"The year must be from 2000 to 2100, not {value.year}.")


class UtcDateTimeField(serializers.DateTimeField):
    """Writes the fixed-width format of JavaScript's toISOString, so the app can compare timestamps as strings."""

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        validate_year(instant)
        return instant


class AccountRelatedField(serializers.PrimaryKeyRelatedField[Any]):
    """The ID of a row of the signed-in account. The ID of a merged row resolves to the row that replaced it."""

    def to_internal_value(self, data: Any) -> Any:
        record_id = serializers.UUIDField().run_validation(data)
        account = self.context["request"].user
        rows = cast(models.QuerySet[Any], self.get_queryset())
        try:
            row = rows.get(account_id=account.pk, pk=record_id)
        except ObjectDoesNotExist:
            merge_targets = Tombstone.objects.filter(account_id=account.pk, record_id=record_id).values("merged_into")
            row = rows.filter(account_id=account.pk, pk__in=merge_targets).first()
        if row is None:
            self.fail("does_not_exist", pk_value=record_id)
        # account_write keeps the signed-in account current, so the row need not load it.
        row.account = account
        return row


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Exposes snake_case fields under camelCase names. `validated_data` keeps the snake_case keys."""

    def get_fields(self) -> Fields:
        return self.rename_fields(super().get_fields())

    def rename_fields(self, fields: Fields) -> Fields:
        for name, field in fields.items():
            json_name = to_camel_case(name)
            if json_name == name:
                continue
            # DRF derives the source and both method names from the field's bound name.
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            field.source = field.source or name
            if hasattr(self, f"validate_{name}"):
                setattr(self, f"validate_{json_name}", getattr(self, f"validate_{name}"))
        return {to_camel_case(name): field for name, field in fields.items()}


class CamelCaseModelSerializer(CamelCaseSerializer, serializers.ModelSerializer[Row]):
    serializer_field_mapping = {
        **serializers.ModelSerializer.serializer_field_mapping,
        models.DateTimeField: UtcDateTimeField,
    }


def is_rendered_unchanged(field: serializers.Field[Any, Any, Any, Any]) -> bool:
    """Returns whether the renderer writes a model's value exactly as `field` would format it."""
    if isinstance(field, serializers.ListField):
        return is_rendered_unchanged(field.child)
    return isinstance(field, UNFORMATTED_FIELD_CLASSES)


def build_field_reader(model: type[models.Model], field: serializers.Field[Any, Any, Any, Any]) -> FieldReader:
    """The reader accepts an instance of `model`, or a named tuple from select_columns()."""
    if isinstance(field, serializers.PrimaryKeyRelatedField):
        return attrgetter(f"{field.source}_id")
    if field.source == "*":
        return field.to_representation
    attribute = getattr(model, str(field.source), None)
    # A named tuple lacks the model's properties, so their getters are called with it.
    get_value = attribute.fget if isinstance(attribute, property) and attribute.fget else attrgetter(str(field.source))
    if is_rendered_unchanged(field):
        return get_value
    return lambda row: None if (value := get_value(row)) is None else field.to_representation(value)


@cache
def get_field_readers(serializer_class: type[serializers.ModelSerializer[Any]]) -> list[tuple[str, FieldReader]]:
    """Returns each output field's name, and the function that gives its value for a row."""
    model, fields = serializer_class.Meta.model, serializer_class().fields
    return [(name, build_field_reader(model, field)) for name, field in fields.items() if not field.write_only]


@cache
def get_model_fields(serializer_class: type[serializers.ModelSerializer[Any]]) -> Fields:
    """Returns the unbound fields that DRF derives from the model. Copy a field before binding it."""
    return serializers.ModelSerializer.get_fields(serializer_class())


class RowSerializer(CamelCaseModelSerializer[Row]):
    """Serializes a row that is the same for every caller: output fields are built once, and so have no `context`."""

    def get_fields(self) -> Fields:
        fields = get_model_fields(type(self))
        if isinstance(getattr(self, "initial_data", None), dict):
            # An instance with input uses its own fields only for validation, and a PATCH validates only what it holds.
            fields = {name: field for name, field in fields.items() if not field.read_only}
            if self.partial:
                fields = {name: field for name, field in fields.items() if to_camel_case(name) in self.initial_data}
        return self.rename_fields(deepcopy(fields))

    def to_representation(self, instance: Row) -> dict[str, Any]:
        return {name: read_value(instance) for name, read_value in get_field_readers(type(self))}


class SyncedModelSerializer(RowSerializer[Row]):
    """Adds `id` (chosen by the app on create) and `created_at`. List a foreign key by its column, as `client_id`."""

    serializer_related_field = AccountRelatedField

    def get_field_names(self, declared_fields: Any, info: Any) -> list[str]:
        return list(dict.fromkeys(["id", *super().get_field_names(declared_fields, info), "created_at"]))

    def get_extra_kwargs(self) -> dict[str, Any]:
        return {"id": {"validators": []}, "created_at": {"read_only": True}, **super().get_extra_kwargs()}

    def build_field(self, field_name: str, info: Any, model_class: Any, nested_depth: int) -> Any:
        relation_name = field_name.removesuffix("_id")
        if field_name.endswith("_id") and relation_name in info.forward_relations:
            field_class, options = self.build_relational_field(relation_name, info.forward_relations[relation_name])
            return field_class, {**options, "source": relation_name}
        return super().build_field(field_name, info, model_class, nested_depth)

    def validate_id(self, record_id: UUID) -> UUID:
        if self.instance is not None:
            if record_id != self.instance.pk:
                raise RuleError("read_only", "id cannot be changed.")
        elif models.QuerySet(self.Meta.model).filter(pk=record_id).exists():
            raise RuleError("unique", f"id {record_id} is already in use.")
        elif Tombstone.objects.filter(account_id=self.context["request"].user.pk, record_id=record_id).exists():
            raise NotFound(f"The record with id {record_id} has been deleted.")
        return record_id

    def to_internal_value(self, data: Any) -> Any:
        values = super().to_internal_value(data)
        if self.instance is None:
            values["account_id"] = self.context["request"].user.pk
        return values


def parse_input(serializer_class: type[serializers.Serializer[Any]], data: Any, **options: Any) -> dict[str, Any]:
    """Returns the validated values of `data`, or raises the 400 that names each invalid field."""
    serializer = serializer_class(data=data, **options)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
