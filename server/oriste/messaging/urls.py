from django.urls import path

from oriste.core.views import create_router
from oriste.messaging.callbacks import receive_delivery_report, receive_inbound_sms
from oriste.messaging.views import MessageViewSet, ScheduledMessageViewSet, TemplateViewSet

router = create_router()
router.register("messages", MessageViewSet)
router.register("templates", TemplateViewSet)
router.register("scheduled-messages", ScheduledMessageViewSet)

urlpatterns = [
    *router.urls,
    path("callbacks/sms/inbound", receive_inbound_sms),
    path("callbacks/sms/delivery-report", receive_delivery_report),
]
