from dateutil.relativedelta import relativedelta
from django.conf import settings
from django.utils import timezone

from oriste.accounts.models import Account, OrderStatus, Plan, SubscriptionOrder, SubscriptionStatus
from oriste.accounts.push import send_push
from oriste.core.transactions import account_transaction

MONTH_COUNTS: dict[str, int] = {Plan.MONTHLY: 1, Plan.YEARLY: 12}


def get_subscription_status(account: Account) -> SubscriptionStatus:
    if account.subscription_expires_at <= timezone.now():
        return SubscriptionStatus.EXPIRED
    return SubscriptionStatus.ACTIVE if account.plan else SubscriptionStatus.TRIAL


def get_unconfirmed_order(account: Account) -> SubscriptionOrder | None:
    """Returns the latest order, unless the operator has confirmed it."""
    order = account.orders.order_by("-id").first()
    return order if order and order.status != OrderStatus.CONFIRMED else None


def place_order(account: Account, *, plan: str) -> None:
    """Files an order for the operator to confirm. It replaces the account's pending order, if there is one."""
    with account_transaction(account.id):
        SubscriptionOrder.objects.update_or_create(
            account=account,
            status=OrderStatus.PENDING,
            defaults={"plan": plan, "price_cents": settings.PLAN_PRICES_CENTS[plan]},
        )


def decide_order(order: SubscriptionOrder, *, status: OrderStatus) -> bool:
    """Confirms or refuses a pending order. Returns False if it was already decided."""
    with account_transaction(order.account_id):
        order.refresh_from_db()
        if order.status != OrderStatus.PENDING:
            return False
        order.status = status
        order.save()

        account = Account.objects.get(pk=order.account_id)
        if status == OrderStatus.CONFIRMED:
            period_start = max(account.subscription_expires_at, timezone.now())
            expires_at = period_start + relativedelta(months=MONTH_COUNTS[order.plan])
            account.save_changes(plan=order.plan, subscription_expires_at=expires_at)
            body = account.translate(el="Η συνδρομή σου είναι ενεργή.", en="Your subscription is active.")
        else:
            body = account.translate(el="Η παραγγελία σου δεν εγκρίθηκε.", en="Your order was not approved.")
        send_push(account, title=account.translate(el="Συνδρομή", en="Subscription"), body=body, path="/subscription")
        return True
