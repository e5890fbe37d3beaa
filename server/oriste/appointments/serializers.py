from oriste.appointments.models import Appointment
from oriste.core.serializers import SyncedModelSerializer


class AppointmentSerializer(SyncedModelSerializer[Appointment]):
    class Meta:
        model = Appointment
        fields = [
            "client_id",
            "start_at",
            "duration_min",
            "address",
            "note",
            "status",
            "reminder_offset_min",
            "reminder_refusal",
        ]
