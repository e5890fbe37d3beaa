from datetime import timedelta

import factory
from django.utils import timezone

from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.factories import SyncedFactory
from oriste.messaging.models import Message, ScheduledMessage, Template


class MessageFactory(SyncedFactory):
    """An outgoing SMS that the gateway has accepted."""

    class Meta:
        model = Message

    class Params:
        queued = factory.Trait(status="queued", next_attempt_at=factory.LazyFunction(timezone.now))

    client = factory.SubFactory(ClientFactory)
    account = factory.SelfAttribute("client.account")
    direction = "out"
    channel = "sms"
    phone = factory.SelfAttribute("client.sms_phone")
    body = "Έρχομαι σε μισή ώρα."
    status = "sent"


class ScheduledMessageFactory(SyncedFactory):
    class Meta:
        model = ScheduledMessage

    class Params:
        due = factory.Trait(send_at=factory.LazyFunction(timezone.now))

    client = factory.SubFactory(ClientFactory)
    account = factory.SelfAttribute("client.account")
    body = "Υπενθύμιση για το σέρβις."
    send_at = factory.LazyFunction(lambda: timezone.now() + timedelta(hours=1))


class TemplateFactory(SyncedFactory):
    class Meta:
        model = Template

    title = "Έρχομαι"
    body = "Γεια σας {name}, έρχομαι."
