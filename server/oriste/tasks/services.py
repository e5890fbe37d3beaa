from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from oriste.clients.activity import get_latest_instant, record_contact, set_missed_call_returned
from oriste.clients.models import Client
from oriste.core.errors import RuleError
from oriste.core.transactions import account_transaction, record_merge
from oriste.tasks.models import Task, TaskKind

IMMUTABLE_FIELDS = {"kind", "source_call_id", "step_index"}


def open_callback_task(client: Client, *, call_id: UUID, missed_at: datetime) -> Task | None:
    """Counts a missed call on the client's open callback task. Returns None if there is nobody left to call back."""
    with account_transaction(client.account_id):
        client.refresh_from_db()
        if client.is_hidden_number or client.was_contacted_since(missed_at):
            return None
        task = filter_open_callbacks(client.id).first() or Task(
            account_id=client.account_id,
            client=client,
            kind=TaskKind.CALLBACK,
            source_call_id=call_id,
            created_at=missed_at,
        )
        task.missed_count += 1
        task.last_missed_at = get_latest_instant(task.last_missed_at, missed_at)
        task.save()
        return task


def complete_callback_task(client: Client, *, contacted_at: datetime) -> None:
    """Completes the open callback task, unless its last missed call came after `contacted_at`."""
    with account_transaction(client.account_id):
        record_contact(client, contacted_at=contacted_at)
        task = filter_open_callbacks(client.id).first()
        if task is not None and contacted_at >= (task.last_missed_at or task.created_at):
            task.done = True
            task.completed_at = contacted_at
            task.save()


def delete_open_callback(client: Client, **kwargs: Any) -> None:
    """Deletes the task instead of completing it, because a completed callback counts in the weekly summary."""
    filter_open_callbacks(client.id).delete()


def create_follow_up_task(client: Client, *, quote_id: UUID, title: str, message_draft: str) -> Task:
    with account_transaction(client.account_id):
        task, _ = Task.objects.get_or_create(
            account_id=client.account_id,
            kind=TaskKind.FOLLOW_UP,
            source_quote_id=quote_id,
            defaults={"client": client, "title": title, "message_draft": message_draft, "due_at": timezone.now()},
        )
        return task


def complete_follow_up_task(account_id: UUID, *, quote_id: UUID) -> None:
    with account_transaction(account_id):
        open_tasks = Task.objects.filter(account_id=account_id, source_quote_id=quote_id, done=False)
        open_tasks.update(done=True, completed_at=timezone.now())


def create_task(task: Task) -> None:
    """Saves the technician's new `task`. It replaces a task that another phone made for the same purpose."""
    if task.kind == TaskKind.FOLLOW_UP:
        raise RuleError("invalid_choice", "Only the server creates tasks of kind follow_up.", field="kind")
    save_task(task)


def update_task(task: Task, *, changes: dict[str, Any]) -> None:
    """Applies the technician's `changes`, which map field names to values."""
    for field_name, value in changes.items():
        if field_name in IMMUTABLE_FIELDS and value != getattr(task, field_name):
            raise RuleError("read_only", f"{field_name} cannot be changed.", field=field_name)
        setattr(task, field_name, value)
    save_task(task)


def merge_open_callbacks(source: Client, target: Client) -> None:
    """Leaves one open callback task between two clients that are about to be merged."""
    source_task = filter_open_callbacks(source.id).first()
    target_task = filter_open_callbacks(target.id).first()
    if source_task is not None and target_task is not None:
        absorb_duplicate(target_task, source_task)
        target_task.save()


def save_task(task: Task) -> None:
    validate_task(task)
    with account_transaction(task.account_id):
        if duplicate := find_duplicate(task):
            absorb_duplicate(task, duplicate)
        task.completed_at = (task.completed_at or timezone.now()) if task.done else None
        task.save()
        if task.last_missed_at is not None and task.client is not None:
            set_missed_call_returned(task.client, missed_at=task.last_missed_at, is_returned=task.done)


def validate_task(task: Task) -> None:
    required_fields = {
        TaskKind.CALLBACK.value: ["client_id"],
        TaskKind.NEXT_STEP.value: ["title", "source_call_id", "step_index"],
    }.get(task.kind, ["title"])
    for field_name in required_fields:
        if getattr(task, field_name) in (None, ""):
            raise RuleError("required", f"A task of kind {task.kind} needs {field_name}.", field=field_name)


def filter_open_callbacks(client_id: UUID | None) -> QuerySet[Task]:
    return Task.objects.filter(client=client_id, kind=TaskKind.CALLBACK, done=False)


def find_duplicate(task: Task) -> Task | None:
    if task.kind == TaskKind.CALLBACK and not task.done:
        return filter_open_callbacks(task.client_id).exclude(id=task.id).first()
    if task.kind == TaskKind.NEXT_STEP:
        same_step = Task.objects.filter(
            account_id=task.account_id, kind=task.kind, source_call_id=task.source_call_id, step_index=task.step_index
        )
        return same_step.exclude(id=task.id).first()
    return None


def absorb_duplicate(task: Task, duplicate: Task) -> None:
    # The duplicate was stored first, so it may carry the technician's later edits.
    task.title = duplicate.title or task.title
    task.due_at = duplicate.due_at or task.due_at
    task.done = duplicate.done
    task.completed_at = duplicate.completed_at
    task.missed_count += duplicate.missed_count
    task.last_missed_at = get_latest_instant(task.last_missed_at, duplicate.last_missed_at)
    record_merge(duplicate, task)
    duplicate.delete()
