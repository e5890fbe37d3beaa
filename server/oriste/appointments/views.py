from typing import Any

from oriste.appointments.models import Appointment
from oriste.appointments.serializers import AppointmentSerializer
from oriste.appointments.services import create_appointment, delete_appointment, update_appointment
from oriste.core.views import SyncedViewSet


class AppointmentViewSet(SyncedViewSet[Appointment]):
    queryset = Appointment.objects.all()
    serializer_class = AppointmentSerializer

    def perform_create(self, serializer: Any) -> None:
        serializer.instance = create_appointment(**serializer.validated_data)

    def perform_update(self, serializer: Any) -> None:
        update_appointment(serializer.instance, **serializer.validated_data)

    def perform_destroy(self, instance: Appointment) -> None:
        delete_appointment(instance)
