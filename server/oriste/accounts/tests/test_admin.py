import pytest
from django.contrib import admin

from oriste.accounts.models import Account, BusinessNumber, SubscriptionOrder
from oriste.accounts.numbers import find_account_by_number
from oriste.accounts.tests.factories import AccountFactory
from oriste.core.tests.responses import get_error_code


@pytest.fixture
def operator(client):
    client.force_login(Account.objects.create_superuser("operator@example.com", "a long test password"))
    return client


def decide_order(operator, action):
    order = SubscriptionOrder.objects.get()
    operator.post("/admin/accounts/subscriptionorder/", {"action": action, "_selected_action": order.pk})


def test_admin_registers_no_model_with_call_or_message_content():
    assert set(admin.site._registry) == {Account, BusinessNumber, SubscriptionOrder}


@pytest.mark.parametrize("model_name", ["account", "businessnumber", "subscriptionorder"])
def test_list_page_shows_the_account(operator, api, account, model_name):
    api.post("/subscription/orders", {"planId": "monthly"})

    assert account.email in operator.get(f"/admin/accounts/{model_name}/").text


def test_technician_cannot_open_the_admin_site(client, account):
    client.force_login(account)

    assert client.get("/admin/accounts/account/").status_code == 302


def test_suspending_an_account_ends_its_sessions(operator, api, account):
    form = {"subscription_expires_at_0": "2030-01-01", "subscription_expires_at_1": "00:00"}

    operator.post(f"/admin/accounts/account/{account.id}/change/", form)

    assert get_error_code(api.get("/account")) == "token_revoked"


def test_added_number_goes_to_a_waiting_account(operator, commit):
    account = AccountFactory(line=None)

    with commit():
        operator.post("/admin/accounts/businessnumber/add/", {"number": "210 000 0777"})

    assert find_account_by_number("+302100000777") == account


def test_sms_sender_of_another_line_is_refused_as_a_number(operator):
    BusinessNumber.objects.create(number="+302100000777", sms_sender="+306900000777")

    response = operator.post("/admin/accounts/businessnumber/add/", {"number": "690 000 0777"})

    assert "already the SMS sender" in response.text


def test_invalid_number_is_refused(operator):
    response = operator.post("/admin/accounts/businessnumber/add/", {"number": "210", "sms_sender": "690"})

    assert "Enter a valid phone number" in response.text


def test_deleted_account_leaves_no_admin_history(operator, api, account):
    form = {"is_active": "on", "subscription_expires_at_0": "2030-01-01", "subscription_expires_at_1": "00:00"}
    operator.post(f"/admin/accounts/account/{account.id}/change/", form, follow=True)

    api.delete("/account")

    assert account.email not in operator.get("/admin/").text


def test_confirmed_order_activates_the_subscription(operator, api):
    api.post("/subscription/orders", {"planId": "yearly"})

    decide_order(operator, "confirm_orders")

    subscription = api.get("/subscription").json()
    assert (subscription["status"], subscription["planId"], subscription["order"]) == ("active", "yearly", None)


def test_refused_order_is_shown_to_the_technician(operator, api):
    api.post("/subscription/orders", {"planId": "monthly"})

    decide_order(operator, "refuse_orders")

    assert api.get("/subscription").json()["order"] == {"planId": "monthly", "status": "refused"}
