from datetime import timedelta

import factory
from django.utils import timezone

from oriste.appointments.models import Appointment
from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.factories import SyncedFactory


class AppointmentFactory(SyncedFactory):
    class Meta:
        model = Appointment

    client = factory.SubFactory(ClientFactory)
    account = factory.SelfAttribute("client.account")
    start_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=2))
    duration_min = 60
