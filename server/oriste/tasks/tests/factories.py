import factory
from django.utils import timezone

from oriste.accounts.tests.factories import AccountFactory
from oriste.core.tests.factories import SyncedFactory
from oriste.tasks.models import Task


class TaskFactory(SyncedFactory):
    class Meta:
        model = Task

    client = None
    account = factory.LazyAttribute(lambda task: task.client.account if task.client else AccountFactory())
    title = "Παράγγειλε σιφόνι 40 mm"
    done = False
    completed_at = factory.LazyAttribute(lambda task: timezone.now() if task.done else None)
