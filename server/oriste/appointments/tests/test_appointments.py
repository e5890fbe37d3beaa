import pytest

from oriste.appointments.models import Appointment
from oriste.appointments.tests.factories import AppointmentFactory
from oriste.clients.tests.factories import ClientFactory


def post_visit(api, client, **fields):
    return api.post(
        "/appointments", {"clientId": client.id, "startAt": "2030-01-15T10:00+02:00", "durationMin": 60} | fields
    )


@pytest.mark.parametrize(("duration_min", "expected_status"), [(14, 400), (15, 201), (480, 201), (481, 400)])
def test_duration_is_15_to_480_minutes(api, account, duration_min, expected_status):
    assert post_visit(api, ClientFactory(account=account), durationMin=duration_min).status_code == expected_status


def test_overlapping_visits_are_allowed(api, account):
    post_visit(api, ClientFactory(account=account))

    assert post_visit(api, ClientFactory(account=account)).status_code == 201


def test_booking_shows_in_the_inbox_preview(api, account):
    client = ClientFactory(account=account)

    post_visit(api, client)

    client.refresh_from_db()
    assert (client.preview_kind, client.preview_text) == ("appointment", "15/1, 10:00")


def test_deleting_the_client_deletes_its_visits(api, account):
    visit = AppointmentFactory(client__account=account)

    api.delete(f"/clients/{visit.client_id}")

    assert not Appointment.objects.exists()
