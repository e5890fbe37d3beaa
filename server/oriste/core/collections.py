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


def register_collection(
    name: str,
    serializer_class: type[ModelSerializer[Any]],
    queryset: QuerySet[Any] | None = None,
    account_field: str = "account_id",
) -> None:
    """Adds `name` to sync pages. Pass `queryset` to load relations or defer columns."""
    if queryset is None:
        queryset = QuerySet(serializer_class.Meta.model)
    COLLECTIONS.append(Collection(name, serializer_class, queryset, account_field))


def get_collection_name(model: type[Model]) -> str | None:
    return next((collection.name for collection in COLLECTIONS if collection.queryset.model is model), None)
