from oriste.core.collections import register_collection
from oriste.tasks.serializers import TaskSerializer

register_collection("tasks", TaskSerializer)
