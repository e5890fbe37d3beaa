from oriste.core.views import create_router
from oriste.timeline.views import TimelineViewSet

router = create_router()
router.register("clients", TimelineViewSet, basename="timeline")
urlpatterns = router.urls
