from oriste.appointments.views import AppointmentViewSet
from oriste.core.views import create_router

router = create_router()
router.register("appointments", AppointmentViewSet)

urlpatterns = router.urls
