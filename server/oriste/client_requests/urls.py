from django.urls import path, re_path

from oriste.client_requests.pages import handle_request_page
from oriste.client_requests.views import ClientRequestViewSet, PhotoUploadView, RequestPhotoView
from oriste.core.views import create_router

router = create_router()
router.register("requests", ClientRequestViewSet)

urlpatterns = [
    *router.urls,
    path("requests/<slug:token>/photos", PhotoUploadView.as_view()),
    path("request-photos/<uuid:id>", RequestPhotoView.as_view(file_field="image")),
    path("request-photos/<uuid:id>/thumbnail", RequestPhotoView.as_view(file_field="thumbnail")),
    re_path(r"^r/(?P<token>.*)$", handle_request_page),
]
