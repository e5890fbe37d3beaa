from django.contrib import admin
from django.urls import include, path

from oriste.core.health import check_health

urlpatterns = [
    path("admin/", admin.site.urls),
    path("health", check_health),
    path("", include("oriste.accounts.urls")),
    path("", include("oriste.clients.urls")),
    path("", include("oriste.tasks.urls")),
    path("", include("oriste.messaging.urls")),
    path("", include("oriste.calls.urls")),
    path("", include("oriste.appointments.urls")),
    path("", include("oriste.quotes.urls")),
    path("", include("oriste.client_requests.urls")),
    path("", include("oriste.notes.urls")),
    path("", include("oriste.timeline.urls")),
    path("", include("oriste.reports.urls")),
    path("", include("oriste.sync.urls")),
]

handler404 = "oriste.core.errors.handle_not_found"
