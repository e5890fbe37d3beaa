from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from oriste.accounts.authentication import get_account
from oriste.accounts.models import Account
from oriste.accounts.serializers.subscription import OrderSerializer, SubscriptionSerializer
from oriste.accounts.subscriptions import MONTH_COUNTS, get_subscription_status, get_unconfirmed_order, place_order
from oriste.core.serializers import parse_input


def build_subscription_response(account: Account) -> Response:
    subscription = {
        "status": get_subscription_status(account),
        "plan_id": account.plan,
        "expires_at": account.subscription_expires_at,
        "order": get_unconfirmed_order(account),
        "plans": [
            {"id": plan, "price_cents": settings.PLAN_PRICES_CENTS[plan], "month_count": month_count}
            for plan, month_count in MONTH_COUNTS.items()
        ],
        "payment_instructions": settings.PAYMENT_INSTRUCTIONS,
    }
    return Response(SubscriptionSerializer(subscription).data)


class SubscriptionView(APIView):
    @extend_schema(responses=SubscriptionSerializer)
    def get(self, request: Request) -> Response:
        return build_subscription_response(get_account(request))


class OrderView(APIView):
    @extend_schema(request=OrderSerializer, responses=SubscriptionSerializer)
    def post(self, request: Request) -> Response:
        account = get_account(request)
        place_order(account, **parse_input(OrderSerializer, request.data))
        return build_subscription_response(account)
