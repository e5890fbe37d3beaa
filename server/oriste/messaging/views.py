from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from oriste.core.views import CreateMixin, ReadOnlySyncedViewSet, SyncedViewSet, UpdateMixin, account_write
from oriste.messaging.models import Message, MessageChannel, ScheduledMessage, Template
from oriste.messaging.outgoing import queue_sms, record_viber_share, resend_message
from oriste.messaging.scheduling import cancel_scheduled_message, schedule_message, update_scheduled_message
from oriste.messaging.serializers import MessageSerializer, ScheduledMessageSerializer, TemplateSerializer


class MessageViewSet(CreateMixin, ReadOnlySyncedViewSet[Message]):
    queryset = Message.objects.all()
    serializer_class = MessageSerializer

    def perform_create(self, serializer: BaseSerializer[Message]) -> None:
        values = serializer.validated_data
        create_message = queue_sms if values["channel"] == MessageChannel.SMS else record_viber_share
        serializer.instance = create_message(client=values["client"], body=values["body"])

    @extend_schema(request=None, responses={201: MessageSerializer})
    @action(detail=True, methods=["post"])
    @account_write
    def resend(self, request: Request, pk: UUID) -> Response:
        replacement = resend_message(message=self.get_object())
        return Response(self.get_serializer(replacement).data, status=status.HTTP_201_CREATED)


class TemplateViewSet(SyncedViewSet[Template]):
    queryset = Template.objects.all()
    serializer_class = TemplateSerializer


class ScheduledMessageViewSet(CreateMixin, UpdateMixin, ReadOnlySyncedViewSet[ScheduledMessage]):
    queryset = ScheduledMessage.objects.all()
    serializer_class = ScheduledMessageSerializer

    def perform_create(self, serializer: BaseSerializer[ScheduledMessage]) -> None:
        values = serializer.validated_data
        serializer.instance = schedule_message(
            client=values["client"],
            body=values["body"],
            send_at=values["send_at"],
            is_service_reminder=values.get("is_service_reminder", False),
        )

    def perform_update(self, serializer: BaseSerializer[ScheduledMessage]) -> None:
        scheduled_message, values = serializer.instance, serializer.validated_data
        assert scheduled_message is not None
        update_scheduled_message(
            scheduled_message=scheduled_message,
            body=values.get("body", scheduled_message.body),
            send_at=values.get("send_at", scheduled_message.send_at),
        )

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    @account_write
    def cancel(self, request: Request, pk: UUID) -> Response:
        return Response(self.get_serializer(cancel_scheduled_message(scheduled_message=self.get_object())).data)
