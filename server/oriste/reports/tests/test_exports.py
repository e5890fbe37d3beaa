import csv
import io
from datetime import datetime

import pytest

from oriste.appointments.tests.factories import AppointmentFactory
from oriste.clients.tests.factories import ClientFactory


def get_rows(api, collection):
    text = api.get(f"/exports/{collection}").content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline=""), delimiter=";"))


def test_file_starts_with_a_byte_order_mark_and_uses_semicolons(api):
    assert api.get("/exports/clients").content.startswith("\ufeffΌνομα;Τηλέφωνο 1;".encode())


def test_export_holds_only_the_accounts_rows(api, account):
    ClientFactory(account=account, name="Μαρία")
    ClientFactory(name="Νίκος")

    assert [row["Όνομα"] for row in get_rows(api, "clients")] == ["Μαρία"]


def test_phone_numbers_stay_text(api, account):
    ClientFactory(account=account, phones=["+306940000101", "+447400123456"])

    [row] = get_rows(api, "clients")

    assert [row[f"Τηλέφωνο {index}"] for index in (1, 2, 3)] == ["694 000 0101", "0044 7400 123456", ""]


@pytest.mark.parametrize("text", ["=1+1", "+30 210", "-ισόγειο", "@A1", "\t=1", "3/4", "0012", "1E5", "25 Μαρτίου 12"])
def test_text_that_excel_would_convert_is_escaped(api, account, text):
    ClientFactory(account=account, notes=text)

    assert get_rows(api, "clients")[0]["Σημειώσεις"] == f"'{text}"


def test_separators_and_line_breaks_stay_inside_their_cell(api, account):
    ClientFactory(account=account, notes='Κουδούνι "Α";\n2ος όροφος')

    assert get_rows(api, "clients")[0]["Σημειώσεις"] == 'Κουδούνι "Α";\n2ος όροφος'


def test_appointment_time_is_local(api, account):
    AppointmentFactory(client__account=account, start_at=datetime.fromisoformat("2027-01-12T08:00Z"))

    assert get_rows(api, "appointments")[0]["Έναρξη"] == "12/01/2027 10:00"


def test_quote_amounts_have_a_decimal_comma(api, account):
    lines = [{"description": "Αντίσταση", "quantityMilli": 1500, "unitPriceCents": 1003, "vatRateBps": 2400}]
    api.post("/quotes", {"clientId": ClientFactory(account=account).id, "lines": lines})

    [row] = get_rows(api, "quotes")

    assert (row["Καθαρή αξία"], row["ΦΠΑ"], row["Σύνολο"]) == ("15,05", "3,61", "18,66")
