import factory

from oriste.core.transactions import account_transaction


class SyncedFactory(factory.django.DjangoModelFactory):
    """Creates a synced row inside its account's transaction."""

    class Meta:
        abstract = True

    @classmethod
    def _create(cls, model_class, *args, **values):
        with account_transaction(values["account"].id):
            return super()._create(model_class, *args, **values)
