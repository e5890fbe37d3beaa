from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from oriste.accounts.authentication import get_account
from oriste.accounts.serializers.account import AccountSerializer
from oriste.accounts.services import delete_account, onboard_account, update_account
from oriste.core.serializers import parse_input
from oriste.core.views import account_write


class AccountView(APIView):
    serializer_class = AccountSerializer

    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_account(request)).data)

    @account_write
    def patch(self, request: Request) -> Response:
        account = get_account(request)
        update_account(account, **parse_input(AccountSerializer, request.data, partial=True))
        return Response(AccountSerializer(account).data)

    def delete(self, request: Request) -> Response:
        delete_account(get_account(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class OnboardingView(APIView):
    @extend_schema(request=AccountSerializer, responses=AccountSerializer)
    @account_write
    def post(self, request: Request) -> Response:
        account = get_account(request)
        onboard_account(account, **parse_input(AccountSerializer, request.data))
        return Response(AccountSerializer(account).data)
