from django.apps import AppConfig


class MessagingConfig(AppConfig):
    name = "oriste.messaging"

    def ready(self) -> None:
        from oriste.accounts.signals import account_onboarded
        from oriste.messaging.default_templates import create_default_templates

        account_onboarded.connect(create_default_templates)
