from oriste.core.collections import register_collection, select_columns
from oriste.notes.models import get_notes_with_photo_ids
from oriste.notes.serializers import NoteSerializer

register_collection(
    "notes", NoteSerializer, select_columns(NoteSerializer, "photo_ids", queryset=get_notes_with_photo_ids())
)
