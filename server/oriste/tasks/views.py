from rest_framework.serializers import BaseSerializer

from oriste.core.views import SyncedViewSet
from oriste.tasks.models import Task
from oriste.tasks.serializers import TaskSerializer
from oriste.tasks.services import create_task, update_task


class TaskViewSet(SyncedViewSet[Task]):
    queryset = Task.objects.all()
    serializer_class = TaskSerializer

    def perform_create(self, serializer: BaseSerializer[Task]) -> None:
        serializer.instance = Task(**serializer.validated_data)
        create_task(serializer.instance)

    def perform_update(self, serializer: BaseSerializer[Task]) -> None:
        assert serializer.instance is not None
        update_task(serializer.instance, changes=serializer.validated_data)
