from oriste.core.collections import register_collection
from oriste.notes.models import Note
from oriste.notes.serializers import NoteSerializer

register_collection("notes", NoteSerializer, Note.objects.prefetch_related("photos"))
