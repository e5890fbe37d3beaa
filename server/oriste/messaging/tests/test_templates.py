import pytest

from oriste.accounts.tests.factories import AccountFactory, create_api_client
from oriste.messaging.default_templates import DEFAULT_BODIES_BY_TITLE
from oriste.messaging.models import Template
from oriste.messaging.tests.factories import TemplateFactory


def test_onboarding_creates_the_default_templates_once():
    api = create_api_client(AccountFactory(onboarded_at=None))

    for _ in range(2):
        api.post("/account/onboarding", {"businessName": "Ψύξη Α", "trade": "refrigeration"})

    assert Template.objects.count() == 6


@pytest.mark.parametrize("body", [*DEFAULT_BODIES_BY_TITLE.values(), "Γεια σας { Name }"])
def test_known_placeholders_are_accepted(api, body):
    assert api.post("/templates", {"title": "Δοκιμή", "body": body}).json()["body"] == body


@pytest.mark.parametrize(
    ("body", "expected_code"), [("Κόστος {price}", "unknown_placeholder"), ("α" * 613, "message_too_long")]
)
def test_invalid_body_is_refused_on_its_field(api, body, expected_code):
    [error] = api.post("/templates", {"title": "Δοκιμή", "body": body}).json()["errors"]

    assert (error["code"], error["attr"]) == (expected_code, "body")


def test_template_can_be_edited(api, account):
    template = TemplateFactory(account=account)

    assert api.patch(f"/templates/{template.id}", {"title": "Φτάνω"}).json()["title"] == "Φτάνω"


def test_template_of_another_account_cannot_be_deleted(api):
    template = TemplateFactory(account=AccountFactory())

    assert api.delete(f"/templates/{template.id}").status_code == 404
