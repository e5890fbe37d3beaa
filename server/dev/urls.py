from django.urls import include, path

from config import urls as production

urlpatterns = [
    path("dev/", include("dev.console.calls")),
    path("dev/", include("dev.console.page")),
    path("dev/", include("dev.console.providers")),
    path("dev/", include("dev.console.quotes")),
    path("dev/", include("dev.console.sms")),
    *production.urlpatterns,
]
handler404 = production.handler404
