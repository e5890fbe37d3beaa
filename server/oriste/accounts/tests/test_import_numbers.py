import pytest
from django.core.management import CommandError, call_command

from oriste.accounts.models import BusinessNumber
from oriste.accounts.numbers import find_account_by_number
from oriste.accounts.tests.factories import AccountFactory


@pytest.fixture
def import_text(tmp_path):
    def import_numbers(text):
        path = tmp_path / "numbers.csv"
        path.write_bytes(text.encode())
        call_command("import_numbers", path)
        return list(BusinessNumber.objects.order_by("number").values_list("number", "sms_sender"))

    return import_numbers


@pytest.mark.parametrize(
    "text",
    [
        "+302100000001\n+302100000002,+306900000002\n",
        '\ufeffΑριθμός;Αποστολέας\r\n210 000 0001;\r\n\r\n"2100000002";"690 000 0002"\r\n',
    ],
)
def test_plain_and_spreadsheet_files_import_the_same_numbers(import_text, text):
    assert import_text(text) == [("+302100000001", None), ("+302100000002", "+306900000002")]


def test_number_imported_twice_is_stored_once(import_text):
    import_text("2100000001")

    assert import_text("+30 210 000 0001") == [("+302100000001", None)]


def test_invalid_line_is_named_and_nothing_is_imported(import_text):
    with pytest.raises(CommandError, match="Line 2: '21000' is not a valid phone number"):
        import_text("2100000001\n21000")

    assert not BusinessNumber.objects.exists()


def test_imported_number_goes_to_a_waiting_account(import_text):
    account = AccountFactory(line=None)

    import_text("2100000001")

    assert find_account_by_number("+302100000001") == account
