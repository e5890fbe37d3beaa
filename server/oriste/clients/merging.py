from collections.abc import Callable

from django.db.models import ManyToOneRel
from rest_framework.exceptions import APIException

from oriste.clients.activity import PREVIEW_FIELDS, get_latest_instant
from oriste.clients.models import Client, ClientPhone
from oriste.core.models import Tombstone
from oriste.core.transactions import account_transaction, record_merge

MergeHook = Callable[[Client, Client], None]

merge_hooks: list[MergeHook] = []


class ClientMerged(APIException):
    status_code = 409
    default_code = "client_merged"
    default_detail = "Another client was merged into this one after pulledVersion."


def register_merge_hook(hook: MergeHook) -> None:
    """Registers `hook(source, target)`, which resolves an app's unique constraints before its rows are moved."""
    merge_hooks.append(hook)


def merge_clients(*, source: Client, target: Client) -> None:
    """Moves the thread and details of `source` to `target`, and deletes `source` with its phone entries."""
    with account_transaction(target.account_id):
        for hook in merge_hooks:
            hook(source, target)
        # An ID that the app chose is unique only within its model, so both threads may have a preview for it.
        source.item_previews.filter(item_id__in=target.item_previews.values("item_id")).delete()
        for relation in Client._meta.get_fields(include_hidden=True):
            if isinstance(relation, ManyToOneRel) and relation.related_model is not ClientPhone:
                rows = relation.field.model._default_manager.filter(**{relation.field.name: source})
                rows.update(**{relation.field.name: target})
        merge_details(source, target)
        merge_inbox_state(source, target)
        target.save()
        record_merge(source, target)
        source.delete()


def validate_no_merge_since(client: Client, *, pulled_version: int) -> None:
    """Raises ClientMerged if another client was merged into `client` after `pulled_version`."""
    merges = Tombstone.objects.filter(account_id=client.account_id, merged_into=client.id, version__gt=pulled_version)
    # A merge also stamps the surviving client, so an older client needs no query.
    if client.version > pulled_version and merges.exists():
        raise ClientMerged


def merge_details(source: Client, target: Client) -> None:
    target.salutation = target.salutation or source.salutation
    target.email = target.email or source.email
    target.address = target.address or source.address
    target.notes = join_texts(target.notes, source.notes)
    target.message_draft = join_texts(target.message_draft, source.message_draft)
    target.is_blocked = target.is_blocked or source.is_blocked
    if source.created_at < target.created_at:
        # Naming an earlier caller must not make a new client of them.
        target.created_at, target.is_imported = source.created_at, source.is_imported


def merge_inbox_state(source: Client, target: Client) -> None:
    target.incoming_count += source.incoming_count
    target.read_count += source.read_count
    if source.has_missed_call or target.has_missed_call:
        # A call to one thread's number does not return the call that was missed in the other thread.
        waiting_client = source if source.has_missed_call else target
        target.last_missed_call_at = waiting_client.last_missed_call_at
        target.last_contacted_at = waiting_client.last_contacted_at
    if get_latest_instant(source.last_activity_at, target.last_activity_at) != target.last_activity_at:
        for field_name in PREVIEW_FIELDS:
            setattr(target, field_name, getattr(source, field_name))
        target.last_used_mobile = source.last_used_mobile or target.last_used_mobile


def join_texts(first: str, second: str) -> str:
    return "\n".join(dict.fromkeys(text for text in (first, second) if text))
