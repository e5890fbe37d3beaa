import logging

import pytest

from oriste.core.log_format import RedactingFormatter


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("Internal Server Error: /q/Zm9vYmFyZm9vYmFyZm9vYg", "Internal Server Error: /q/[token]"),
        ("POST /requests/Zm9vYmFyZm9vYmFyZm9vYg/photos", "POST /requests/[token]/photos"),
        ("for url 'http://localhost/sendsms?password=x&text=y'", "for url 'http://localhost/sendsms?[query]'"),
        ("violates constraint\nDETAIL: Failing row contains (Μαρία)", "violates constraint\nDETAIL: [values]"),
    ],
)
def test_secrets_and_user_text_are_redacted(message, expected):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected
