import factory

from oriste.clients.tests.factories import ClientFactory
from oriste.core.tests.factories import SyncedFactory
from oriste.notes.models import Note


class NoteFactory(SyncedFactory):
    class Meta:
        model = Note

    client = factory.SubFactory(ClientFactory)
    account = factory.SelfAttribute("client.account")
    text = "Ο γενικός διακόπτης είναι στο υπόγειο."
