from django.urls import include, path

from oriste.calls.recording_views import CallRecordingViewSet
from oriste.calls.views import CallViewSet, SipCredentialsView
from oriste.core.views import create_router

router = create_router()
router.register("calls", CallViewSet)
router.register("calls", CallRecordingViewSet, basename="call-recording")

urlpatterns = [
    *router.urls,
    path("sip-credentials", SipCredentialsView.as_view()),
    path("callbacks/calls/", include("oriste.calls.asterisk.urls")),
]
