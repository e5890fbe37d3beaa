from oriste.core.views import create_router
from oriste.tasks.views import TaskViewSet

router = create_router()
router.register("tasks", TaskViewSet)

urlpatterns = router.urls
