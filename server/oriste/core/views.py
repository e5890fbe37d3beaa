import re
from collections.abc import Callable
from functools import wraps
from typing import Any, TypeVar, cast

from django.db.models import Model, QuerySet
from rest_framework import mixins, pagination, routers, status, viewsets
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from oriste.core.collections import find_collection
from oriste.core.deletion import batch_deletion
from oriste.core.idempotency import KeyAlreadyUsedError, claim_idempotency_key, get_idempotency_key
from oriste.core.models import IdempotencyRecord
from oriste.core.transactions import AccountDeleted, account_transaction

Row = TypeVar("Row", bound=Model)
Handler = TypeVar("Handler", bound=Callable[..., Response])

VERSION_HEADER = "X-Sync-Version"


def account_write(handler: Handler) -> Handler:
    """Runs a view method in the account's transaction, at most once per Idempotency-Key. A replay gets a 204.

    In the method, `request.user` is as current as a row that was read under the lock.
    """

    @wraps(handler)
    def handle_write(view: Any, request: Request, *args: Any, **kwargs: Any) -> Response:
        account: Any = request.user
        key = get_idempotency_key(request)
        try:
            with account_transaction(account.pk) as write, claim_idempotency_key(write, key):
                # Authentication read the account with its counter, and every change to the account takes a version.
                if account.sync_counter.version != write.previous_version:
                    account.refresh_from_db()
                response = handler(view, request, *args, **kwargs)
        except KeyAlreadyUsedError as error:
            # The rollback has released the lock, so the account may have been deleted with its keys.
            record = IdempotencyRecord.objects.filter(account_id=account.pk, key=error.key).first()
            if record is None:
                raise AccountDeleted from None
            return Response(status=status.HTTP_204_NO_CONTENT, headers={VERSION_HEADER: str(record.version)})
        response[VERSION_HEADER] = write.version
        return response

    handle_write.is_account_write = True  # type: ignore[attr-defined]
    return cast(Handler, handle_write)


class VersionPagination(pagination.CursorPagination):
    # Rows of one transaction share a version, and DRF pages through them by offset.
    ordering = ("-version", "id")
    page_size = 50

    def decode_cursor(self, request: Request) -> pagination.Cursor | None:
        cursor = super().decode_cursor(request)
        if cursor and cursor.position is not None and not re.fullmatch(r"[0-9]{1,18}", str(cursor.position)):
            raise NotFound(self.invalid_cursor_message)
        return cursor


class AccountViewSet(viewsets.GenericViewSet[Row]):
    """Limits `queryset` to the signed-in account."""

    http_method_names = ["get", "post", "patch", "delete", "head", "options"]
    lookup_value_converter = "uuid"

    def get_queryset(self) -> QuerySet[Row]:
        return super().get_queryset().filter(account_id=self.request.user.pk)


class ReadOnlySyncedViewSet(mixins.ListModelMixin, mixins.RetrieveModelMixin, AccountViewSet[Row]):
    pagination_class = VersionPagination

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        collection = find_collection(cast(QuerySet[Row], self.queryset).model)
        assert collection is not None
        self.queryset = collection.queryset
        return super().list(request, *args, **kwargs)


class CreateMixin(mixins.CreateModelMixin):
    @account_write
    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        return super().create(request, *args, **kwargs)


class UpdateMixin(mixins.UpdateModelMixin):
    @account_write
    def partial_update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        return super().partial_update(request, *args, **kwargs)


class DestroyMixin(mixins.DestroyModelMixin):
    @account_write
    def destroy(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        return super().destroy(request, *args, **kwargs)

    def perform_destroy(self, instance: Any) -> None:
        with batch_deletion():
            instance.delete()


class SyncedViewSet(CreateMixin, UpdateMixin, DestroyMixin, ReadOnlySyncedViewSet[Row]):
    """Full CRUD. `perform_create`, `perform_update` and `perform_destroy` run inside the account's transaction."""


def create_router() -> routers.SimpleRouter:
    return routers.SimpleRouter(trailing_slash=False, use_regex_path=False)
