from oriste.core.collections import register_collection
from oriste.messaging.serializers import MessageSerializer, ScheduledMessageSerializer, TemplateSerializer

register_collection("messages", MessageSerializer)
register_collection("templates", TemplateSerializer)
register_collection("scheduledMessages", ScheduledMessageSerializer)
