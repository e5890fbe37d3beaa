from typing import Any

from oriste.core.serializers import SyncedModelSerializer
from oriste.tasks.models import Task


class TaskSerializer(SyncedModelSerializer[Task]):
    class Meta:
        model = Task
        read_only_fields = ["completed_at", "source_quote_id", "missed_count", "last_missed_at", "message_draft"]
        fields = ["client_id", "kind", "title", "due_at", "done", "source_call_id", "step_index", *read_only_fields]
        # save_task() resolves a duplicate by merging, where DRF's unique validators would refuse it.
        validators: list[Any] = []
