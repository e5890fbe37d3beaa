from uuid import UUID

from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from oriste.accounts.authentication import get_account
from oriste.core.media import build_media_response
from oriste.core.photos import process_photo
from oriste.core.serializers import parse_input
from oriste.core.views import SyncedViewSet
from oriste.notes.models import Note, NotePhoto, get_notes_with_photo_ids
from oriste.notes.serializers import NotePhotoUploadSerializer, NoteSerializer
from oriste.notes.services import add_note_photo, create_note, delete_note, update_note

JPEG_RESPONSES = {(status.HTTP_200_OK, "image/jpeg"): OpenApiTypes.BINARY}


class NoteViewSet(SyncedViewSet[Note]):
    queryset = get_notes_with_photo_ids()
    serializer_class = NoteSerializer

    def perform_create(self, serializer: BaseSerializer[Note]) -> None:
        serializer.instance = Note(**serializer.validated_data)
        create_note(serializer.instance)

    def perform_update(self, serializer: BaseSerializer[Note]) -> None:
        note, changes = serializer.instance, serializer.validated_data
        assert note is not None
        update_note(note, text=changes.get("text", note.text), removed_photo_ids=changes.get("removed_photo_ids", []))

    def perform_destroy(self, instance: Note) -> None:
        delete_note(instance)


class NotePhotoView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(responses=JPEG_RESPONSES)
    def get(self, request: Request, note_id: UUID, photo_id: UUID) -> HttpResponseBase:
        return build_media_response(request, get_photo(request, note_id, photo_id).image, "image/jpeg")

    @extend_schema(request=NotePhotoUploadSerializer, responses={status.HTTP_204_NO_CONTENT: None})
    def put(self, request: Request, note_id: UUID, photo_id: UUID) -> Response:
        """Adds a photo under the ID that the app chose, so a repeated upload counts once."""
        note = get_object_or_404(Note, account=get_account(request), id=note_id)
        upload = parse_input(NotePhotoUploadSerializer, request.data)["photo"]
        add_note_photo(note, photo_id=photo_id, processed_photo=process_photo(upload))
        return Response(status=status.HTTP_204_NO_CONTENT)


class NotePhotoThumbnailView(APIView):
    @extend_schema(responses=JPEG_RESPONSES)
    def get(self, request: Request, note_id: UUID, photo_id: UUID) -> HttpResponseBase:
        return build_media_response(request, get_photo(request, note_id, photo_id).thumbnail, "image/jpeg")


def get_photo(request: Request, note_id: UUID, photo_id: UUID) -> NotePhoto:
    return get_object_or_404(NotePhoto, note__account=get_account(request), note_id=note_id, id=photo_id)
