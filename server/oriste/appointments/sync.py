from oriste.appointments.serializers import AppointmentSerializer
from oriste.core.collections import register_collection

register_collection("appointments", AppointmentSerializer)
