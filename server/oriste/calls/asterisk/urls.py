from django.urls import path, re_path

from oriste.calls.asterisk import views

urlpatterns = [
    path("incoming", views.IncomingCallView.as_view()),
    path("progress", views.CallProgressView.as_view()),
    path("outgoing", views.OutgoingCallView.as_view()),
    path("answered", views.CallAnsweredView.as_view()),
    path("ended", views.CallEndedView.as_view()),
    re_path(r"^sip/(?P<object_type>endpoint|auth|aor)/single$", views.PjsipObjectView.as_view()),
    re_path(r"^sip/(?:endpoint|auth|aor)/multi$", views.PjsipListView.as_view()),
]
