import factory

from oriste.accounts.tests.factories import AccountFactory
from oriste.clients.models import Client
from oriste.clients.services import save_client
from oriste.core.tests.factories import SyncedFactory


class ClientFactory(SyncedFactory):
    class Meta:
        model = Client

    account = factory.SubFactory(AccountFactory)
    name = "Μαρία Παπαδάκη"
    phones = factory.Sequence(lambda index: [f"+306981{index:06d}"])

    @classmethod
    def _create(cls, model_class, **values):
        client = model_class(**values)
        save_client(client)
        return client
