from django.urls import include, path

from oriste.calls.recording_views import recording_urlpatterns
from oriste.calls.views import CallViewSet, SipCredentialsView
from oriste.core.views import create_router

router = create_router()
router.register("calls", CallViewSet)

urlpatterns = [
    *router.urls,
    *recording_urlpatterns,
    path("sip-credentials", SipCredentialsView.as_view()),
    path("callbacks/calls/", include("oriste.calls.asterisk.urls")),
]
