from django.urls import path

from oriste.core.views import create_router
from oriste.notes.views import NotePhotoThumbnailView, NotePhotoView, NoteViewSet

router = create_router()
router.register("notes", NoteViewSet)

urlpatterns = [
    *router.urls,
    path("notes/<uuid:note_id>/photos/<uuid:photo_id>", NotePhotoView.as_view()),
    path("notes/<uuid:note_id>/photos/<uuid:photo_id>/thumbnail", NotePhotoThumbnailView.as_view()),
]
