from django.apps import AppConfig


class MessagingConfig(AppConfig):
    name = "oriste.messaging"

    def ready(self) -> None:
        from oriste.accounts.signals import account_onboarded, account_updated
        from oriste.messaging.default_templates import create_default_templates
        from oriste.messaging.renaming import rename_business_in_pending_messages

        account_onboarded.connect(create_default_templates)
        account_updated.connect(rename_business_in_pending_messages)
