import logging
import re

REDACTIONS = [
    # The token of a link page or of its upload route.
    (re.compile(r"(/(?:q|r|requests)/)[\w-]{16,}"), r"\1[token]"),
    # Query strings carry gateway passwords and message text.
    (re.compile(r"(/[\w./-]*)\?[^\s'\"]+"), r"\1?[query]"),
    # PostgreSQL quotes the row's values in the DETAIL line of an error.
    (re.compile(r"DETAIL: .*"), "DETAIL: [values]"),
]


class RedactingFormatter(logging.Formatter):
    """Removes secrets and users' text that libraries put into messages and tracebacks."""

    def format(self, record: logging.LogRecord) -> str:
        text = super().format(record)
        for pattern, replacement in REDACTIONS:
            text = pattern.sub(replacement, text)
        return text
