"""The registry of synced collections. Each app adds its own in `<app>/sync.py`."""

from dataclasses import dataclass
from typing import Any

from django.db.models import Model, QuerySet
from rest_framework.serializers import ModelSerializer


@dataclass(frozen=True)
class Collection:
    name: str
    serializer_class: type[ModelSerializer[Any]]
    queryset: QuerySet[Any]
    account_field: str


COLLECTIONS: list[Collection] = []


def select_columns(
    serializer_class: type[ModelSerializer[Any]], *extra_names: str, queryset: QuerySet[Any] | None = None
) -> QuerySet[Any]:
    """Reads the columns that `serializer_class` lists as named tuples, which cost far less than model instances.

    `extra_names` are the other columns, and the annotations of `queryset`, that its computed fields read.
    """
    model: type[Model] = serializer_class.Meta.model
    listed_names = {"id", "version", "created_at", *serializer_class.Meta.fields}
    names = [field.attname for field in model._meta.concrete_fields if field.attname in listed_names]
    return (QuerySet(model) if queryset is None else queryset).values_list(*names, *extra_names, named=True)


def register_collection(
    name: str,
    serializer_class: type[ModelSerializer[Any]],
    queryset: QuerySet[Any] | None = None,
    account_field: str = "account_id",
) -> None:
    """Adds `name` to sync pages. `queryset` reads its rows there and in the model's list route."""
    if queryset is None:
        queryset = select_columns(serializer_class)
    COLLECTIONS.append(Collection(name, serializer_class, queryset, account_field))


def find_collection(model: type[Model]) -> Collection | None:
    return next((collection for collection in COLLECTIONS if collection.queryset.model is model), None)
