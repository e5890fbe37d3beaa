from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection

from oriste.accounts.devices import authenticate_device
from oriste.core.transactions import account_transaction


def run_concurrently(*functions):
    """Starts all `functions` together, each on its own database connection, and returns their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def write_after_authentication(monkeypatch, account, write):
    """Makes each request call `write` in a transaction of its own, between the authentication and the view."""

    def authenticate_then_write(token):
        device = authenticate_device(token)
        with account_transaction(account.id):
            write()
        return device

    monkeypatch.setattr("oriste.accounts.authentication.authenticate_device", authenticate_then_write)
