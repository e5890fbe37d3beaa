from typing import Any
from uuid import UUID

from oriste.accounts.models import Account
from oriste.clients.activity import get_latest_instant
from oriste.clients.merging import merge_clients
from oriste.clients.models import MAX_PHONE_COUNT, Client, ClientPhone
from oriste.clients.signals import client_blocked, client_phones_saved
from oriste.core.errors import RuleError
from oriste.core.transactions import account_transaction


def find_client_by_phone(account: Account, phone: str | None) -> Client | None:
    """Returns the client that holds the E.164 number `phone`; None stands for a withheld number."""
    if phone is None:
        return Client.objects.filter(account=account, is_hidden_number=True).first()
    return Client.objects.filter(phone_entries__account=account, phone_entries__number=phone).first()


def get_or_create_client(account: Account, phone: str | None) -> Client:
    """Returns the client that holds `phone`, or a new unnamed client for it."""
    with account_transaction(account.id):
        client = find_client_by_phone(account, phone)
        if client is None:
            client = Client(account=account, phones=[phone] if phone else [], is_hidden_number=phone is None)
            insert_clients([client])
        return client


def is_phone_blocked(account: Account, phone: str | None) -> bool:
    client = find_client_by_phone(account, phone)
    return client is not None and client.is_blocked


def save_client(client: Client) -> None:
    """Saves `client` and assigns its phones to it, merging in each unnamed client that held one of them."""
    with account_transaction(client.account_id):
        validate_identity(client)
        holders = list(
            Client.objects.filter(phone_entries__account=client.account_id, phone_entries__number__in=client.phones)
            .exclude(id=client.id)
            .distinct()
        )
        for holder in holders:
            if holder.name:
                raise RuleError("phone_taken", f"Client {holder.id} already holds a number in phones.", field="phones")

        client.save()
        for holder in holders:
            client.phones = list(dict.fromkeys([*client.phones, *holder.phones]))[:MAX_PHONE_COUNT]
            merge_clients(source=holder, target=client)
        client.phone_entries.all().delete()
        create_phone_entries([client])
        client_phones_saved.send(Client, client=client)
        if client.is_blocked:
            client_blocked.send(Client, client=client)


def create_clients(account_id: UUID, clients: list[Client]) -> None:
    """Saves new `clients` as save_client would, with a constant number of queries for those that merge nothing."""
    with account_transaction(account_id):
        phones = [phone for client in clients for phone in client.phones]
        held_entries = ClientPhone.objects.filter(account_id=account_id, number__in=phones)
        held_phones = set(held_entries.values_list("number", flat=True))
        independent_clients: list[Client] = []
        conflicting_clients: list[Client] = []
        for client in clients:
            validate_identity(client)
            (independent_clients if held_phones.isdisjoint(client.phones) else conflicting_clients).append(client)
            held_phones.update(client.phones)

        insert_clients(independent_clients)
        for client in conflicting_clients:
            save_client(client)


def update_client(client: Client, *, changes: dict[str, Any]) -> None:
    """Applies the technician's `changes`, which map field names to values."""
    with account_transaction(client.account_id):
        for field_name, value in changes.items():
            if field_name == "read_count":
                # A stale read_count from another phone never makes items unread again.
                client.read_count = min(max(client.read_count, value), client.incoming_count)
            else:
                setattr(client, field_name, value)
        # Nobody calls back a blocked or a withheld number, so its missed calls are settled here.
        if client.is_blocked or (client.is_hidden_number and client.unread_count == 0):
            client.last_contacted_at = get_latest_instant(client.last_contacted_at, client.last_missed_call_at)
        if "phones" in changes:
            save_client(client)
        else:
            validate_identity(client)
            client.save()
            if changes.get("is_blocked"):
                client_blocked.send(Client, client=client)


def insert_clients(clients: list[Client]) -> None:
    """Inserts new `clients`, whose phones no other client holds."""
    Client.objects.bulk_create(clients)
    create_phone_entries(clients)


def create_phone_entries(clients: list[Client]) -> None:
    ClientPhone.objects.bulk_create(
        ClientPhone(account_id=client.account_id, client=client, number=phone)
        for client in clients
        for phone in client.phones
    )


def validate_identity(client: Client) -> None:
    if client.is_hidden_number and (client.name or client.phones):
        raise RuleError("hidden_number_not_editable", "The hidden number thread takes no name or phones.")
    if not (client.is_hidden_number or client.name or client.phones):
        raise RuleError("required", "A client without phones needs a name.", field="name")
