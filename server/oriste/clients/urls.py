from oriste.clients.views import ClientViewSet
from oriste.core.views import create_router

router = create_router()
router.register("clients", ClientViewSet)

urlpatterns = router.urls
