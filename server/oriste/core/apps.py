from django.apps import AppConfig, apps
from django.db.models.signals import post_delete
from django.utils.module_loading import autodiscover_modules


class CoreConfig(AppConfig):
    name = "oriste.core"

    def ready(self) -> None:
        from oriste.core.deletion import get_file_field_names, queue_files_of_deleted_row, record_tombstone
        from oriste.core.models import SyncedModel

        # Signals are the only hook that sees rows deleted by a cascade.
        for model in apps.get_models():
            if issubclass(model, SyncedModel):
                post_delete.connect(record_tombstone, sender=model)
            if get_file_field_names(model):
                post_delete.connect(queue_files_of_deleted_row, sender=model)
        autodiscover_modules("sync")
