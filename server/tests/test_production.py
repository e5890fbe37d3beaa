import re

import pytest

from tests.mailbox import Mailbox

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def mailbox(installation):
    mailbox = Mailbox()
    installation.environment.update(mailbox.environment)
    yield mailbox
    mailbox.stop()


def test_dev_package_is_not_importable(installation):
    assert "No module named 'dev'" in installation.run_command("shell", "--command", "import dev").stderr


def test_deployment_checks_pass(installation):
    result = installation.run_command("check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


def test_missing_variable_stops_the_start_and_is_named(installation):
    del installation.environment["KANNEL_URL"]

    assert "Set the KANNEL_URL environment variable" in installation.run_command("check").stderr


def test_technician_signs_in_through_smtp(installation, mailbox):
    web = installation.start_web()
    web.request("POST", "/auth/code", json={"email": "new@example.com"})
    [message] = mailbox.messages
    code = re.search(r"\d{6}", message.get_content())[0]

    token = web.request("POST", "/auth/verify", json={"email": message["To"], "code": code}).json()["token"]

    assert web.request("GET", "/account", token=token).json()["email"] == "new@example.com"


def test_no_dev_route_exists(installation):
    web = installation.start_web()
    paths = ["/dev/", "/dev/calls", "/dev/sms", "/dev/sent-messages", "/dev/switches"]

    assert {web.request("GET", path).status_code for path in paths} == {404}


def test_demo_login_does_not_exist(installation):
    web = installation.start_web()

    response = web.request("POST", "/auth/verify", json={"email": "demo@example.com", "code": "000000"})

    assert response.json()["errors"][0]["code"] == "code_expired"
    assert "prepare_database" not in installation.run_command("help").stdout
