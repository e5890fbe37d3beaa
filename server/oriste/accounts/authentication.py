from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.request import Request

from oriste.accounts.devices import authenticate_device
from oriste.accounts.models import Account, Device


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Account, Device]:
        device = authenticate_device(key)
        return device.account, device


def get_account(request: Request) -> Account:
    return cast(Account, request.user)


def get_device(request: Request) -> Device:
    return cast(Device, request.auth)
