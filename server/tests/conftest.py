import pytest
from django.db import connection

from dev.demo.account import DEMO_EMAIL, load_demo_account
from oriste.accounts.models import Account
from oriste.accounts.tests.factories import BusinessNumberFactory, create_api_client
from tests.gateways import Gateways
from tests.production import Installation


@pytest.fixture
def demo_api():
    """A client of the demo account, which has rows and files of every kind."""
    BusinessNumberFactory()
    load_demo_account()
    return create_api_client(Account.objects.get(email=DEMO_EMAIL))


@pytest.fixture
def installation(tmp_path):
    installation = Installation(tmp_path, connection.settings_dict["NAME"])
    yield installation
    installation.kill_processes()


@pytest.fixture
def gateways(installation):
    gateways = Gateways()
    installation.environment.update(gateways.environment)
    yield gateways
    gateways.stop()
