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
        "sep=,\n# Exported: 2027-01-04\nNumbers 2027\n\nnumber,sender\n2100000001\n2100000002,6900000002",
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


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("number;sender\n", "holds no phone number"),
        ("21000\n2100000001", "Line 1: '21000' is not a valid phone number"),
        ("6900000001;2100000001", "Line 1: The SMS sender .302100000001 is not a mobile number"),
        ("2100000001;6900000001\n6900000001", "Line 2: .306900000001 is already the SMS sender"),
        ("6900000001\n2100000001;6900000001", "Line 2: The SMS sender .306900000001 is already a business number"),
        ("2100000001;6900000001\n2100000002;6900000001", "Line 2: .* SMS sender already exists"),
    ],
)
def test_refusal_names_its_cause(import_text, text, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_text(text)


def test_imported_number_goes_to_a_waiting_account(import_text):
    account = AccountFactory(line=None)

    import_text("2100000001")

    assert find_account_by_number("+302100000001") == account
