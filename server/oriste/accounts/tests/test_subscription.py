from datetime import UTC, datetime

from oriste.accounts.models import OrderStatus, SubscriptionOrder
from oriste.accounts.subscriptions import decide_order
from oriste.accounts.tests.factories import AccountFactory, create_api_client


def test_new_account_is_on_trial(api):
    assert api.get("/subscription").json()["status"] == "trial"


def test_expired_subscription_hides_no_data():
    client = create_api_client(AccountFactory(subscription_expires_at=datetime(2020, 1, 1, tzinfo=UTC)))

    assert client.get("/subscription").json()["status"] == "expired"
    assert len(client.get("/sync").json()["accounts"]) == 1


def test_second_order_replaces_the_pending_one(api):
    api.post("/subscription/orders", {"planId": "monthly"})

    response = api.post("/subscription/orders", {"planId": "yearly"})

    assert response.json()["order"] == {"planId": "yearly", "status": "pending"}
    assert SubscriptionOrder.objects.count() == 1


def test_order_confirmed_twice_extends_the_remaining_time_once():
    client = create_api_client(AccountFactory(subscription_expires_at=datetime(2090, 1, 31, tzinfo=UTC)))
    client.post("/subscription/orders", {"planId": "monthly"})

    for _ in range(2):
        decide_order(SubscriptionOrder.objects.get(), status=OrderStatus.CONFIRMED)

    assert client.get("/subscription").json()["expiresAt"] == "2090-02-28T00:00:00.000Z"
