import factory
from django.test import TestCase
from django.utils import timezone
from rest_framework.test import APIClient

from oriste.accounts.devices import create_device
from oriste.accounts.models import Account, BusinessNumber


class BusinessNumberFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = BusinessNumber

    number = factory.Sequence(lambda index: f"+302109{index:06}")


class AccountFactory(factory.django.DjangoModelFactory):
    """An onboarded account. Pass `line=None` for one without a number, or `line__number=` to choose it."""

    class Meta:
        model = Account
        skip_postgeneration_save = True

    email = factory.Sequence(lambda index: f"technician{index}@example.com")
    business_name = "Υδραυλικά Νικολάου"
    trade = "plumber"
    onboarded_at = factory.LazyFunction(timezone.now)
    line = factory.RelatedFactory(BusinessNumberFactory, factory_related_name="account")

    @classmethod
    def _create(cls, model_class, **values):
        return model_class.objects.create_account(**values)


class CommittingApiClient(APIClient):
    """Runs each request's on-commit callbacks, which the test's enclosing transaction would hold back."""

    def request(self, **options):
        with TestCase.captureOnCommitCallbacks(execute=True):
            return super().request(**options)


def create_api_client(account):
    """Returns a client that is signed in on a new device of `account`, which can receive pushes."""
    client = CommittingApiClient()
    client.device, client.token = create_device(account, platform="android")
    client.device.push_token = client.device.voip_token = f"token-{client.device.id}"
    client.device.save()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {client.token}")
    return client
