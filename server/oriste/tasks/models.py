from django.db import models

from oriste.core.models import SyncedModel


class TaskKind(models.TextChoices):
    CALLBACK = "callback"
    NEXT_STEP = "next_step"
    MANUAL = "manual"
    FOLLOW_UP = "follow_up"


class Task(SyncedModel):
    client = models.ForeignKey("clients.Client", on_delete=models.CASCADE, null=True, blank=True, related_name="tasks")
    kind = models.CharField(max_length=10, choices=TaskKind, default=TaskKind.MANUAL)
    title = models.CharField(max_length=500, blank=True)
    due_at = models.DateTimeField(null=True, blank=True)
    done = models.BooleanField(default=False)
    completed_at = models.DateTimeField(null=True, blank=True)

    # The sources are plain IDs: they belong to later apps, and a task outlives a deleted quote.
    source_call_id = models.UUIDField(null=True, blank=True)
    step_index = models.PositiveSmallIntegerField(null=True, blank=True)
    source_quote_id = models.UUIDField(null=True, blank=True)

    missed_count = models.PositiveIntegerField(default=0)
    last_missed_at = models.DateTimeField(null=True, blank=True)
    message_draft = models.TextField(blank=True)

    class Meta(SyncedModel.Meta):
        constraints = [
            models.UniqueConstraint(
                fields=["client"],
                condition=models.Q(kind=TaskKind.CALLBACK, done=False),
                name="task_one_open_callback_per_client",
            ),
            models.UniqueConstraint(
                fields=["account", "source_call_id", "step_index"],
                condition=models.Q(kind=TaskKind.NEXT_STEP),
                name="task_one_per_call_step",
            ),
            models.UniqueConstraint(fields=["source_quote_id"], name="task_one_follow_up_per_quote"),
            models.CheckConstraint(
                condition=models.Q(done=True, completed_at__isnull=False)
                | models.Q(done=False, completed_at__isnull=True),
                name="task_completed_at_matches_done",
            ),
        ]
