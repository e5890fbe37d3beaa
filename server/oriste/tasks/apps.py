from django.apps import AppConfig


class TasksConfig(AppConfig):
    name = "oriste.tasks"

    def ready(self) -> None:
        from oriste.clients.merging import register_merge_hook
        from oriste.clients.signals import client_blocked
        from oriste.tasks.services import delete_open_callback, merge_open_callbacks

        register_merge_hook(merge_open_callbacks)
        client_blocked.connect(delete_open_callback)
