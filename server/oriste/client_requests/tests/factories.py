from oriste.client_requests.services import create_request
from oriste.clients.tests.factories import ClientFactory


def create_open_request(account, kind, **client_fields):
    client = ClientFactory(account=account, **client_fields)
    message = f"{account.business_name}: Πείτε μας περισσότερα."
    return create_request(account_id=account.id, client=client, kind=kind, channel="viber_share", message=message)


def fetch_request(api, request):
    return api.get(f"/requests/{request.id}").json()
