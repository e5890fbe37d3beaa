from oriste.core.collections import register_collection
from oriste.notes.models import get_notes_with_photo_ids
from oriste.notes.serializers import NoteSerializer

register_collection("notes", NoteSerializer, get_notes_with_photo_ids())
