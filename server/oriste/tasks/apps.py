from django.apps import AppConfig


class TasksConfig(AppConfig):
    name = "oriste.tasks"

    def ready(self) -> None:
        from oriste.clients.merging import register_merge_hook
        from oriste.tasks.services import merge_open_callbacks

        register_merge_hook(merge_open_callbacks)
