"""The operator's site. It registers accounts, numbers and orders only, so it can show no call or message content."""

from typing import Any

from django import forms
from django.contrib import admin
from django.contrib.auth.models import Group
from django.db import transaction
from django.db.models import QuerySet
from django.http import HttpRequest

from oriste.accounts.models import Account, BusinessNumber, OrderStatus, SubscriptionOrder
from oriste.accounts.numbers import assign_pending_numbers
from oriste.accounts.subscriptions import decide_order, get_subscription_status
from oriste.core.events import publish_revocation
from oriste.core.money import format_money
from oriste.core.phone_numbers import parse_phone_number
from oriste.core.transactions import account_transaction

admin.site.site_header = admin.site.site_title = "Oriste"
admin.site.site_url = None
admin.site.unregister(Group)


class RestrictedAdmin(admin.ModelAdmin):  # type: ignore[type-arg]
    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


@admin.register(Account)
class AccountAdmin(RestrictedAdmin):
    list_display = ["email", "business_name", "business_number", "subscription_status", "is_active", "created_at"]
    list_filter = ["is_active", "plan"]
    list_select_related = ["line"]
    search_fields = ["email", "business_name", "line__number"]
    ordering = ["-created_at"]
    readonly_fields = ["email", "business_name", "trade", "vat_number", "business_number", "created_at"]
    fields = [*readonly_fields, "is_active", "plan", "subscription_expires_at"]

    @admin.display(description="Subscription")
    def subscription_status(self, account: Account) -> str:
        return str(get_subscription_status(account).label)

    def save_model(self, request: HttpRequest, obj: Account, form: Any, change: bool) -> None:
        with account_transaction(obj.id):
            obj.save_changes(**{name: getattr(obj, name) for name in form.changed_data})
            publish_revocation(obj.id)


class PhoneNumberField(forms.CharField):
    def to_python(self, value: Any) -> str | None:
        if not value:
            return None
        if number := parse_phone_number(value):
            return number
        raise forms.ValidationError("Enter a valid phone number.")


class BusinessNumberForm(forms.ModelForm):  # type: ignore[type-arg]
    number = PhoneNumberField()
    sms_sender = PhoneNumberField(
        required=False,
        label="SMS sender",
        help_text="A mobile number for SMS, if the carrier does not carry SMS on the business number.",
    )


@admin.register(BusinessNumber)
class BusinessNumberAdmin(RestrictedAdmin):
    form = BusinessNumberForm
    list_display = ["number", "sms_sender", "account", "is_retired"]
    list_filter = [("account", admin.EmptyFieldListFilter), "is_retired"]
    list_select_related = ["account"]
    search_fields = ["number", "sms_sender", "account__email"]
    ordering = ["number"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return admin.ModelAdmin.has_add_permission(self, request)

    def save_model(self, request: HttpRequest, obj: BusinessNumber, form: Any, change: bool) -> None:
        # Only the form's fields are written: the number may have been assigned since the page was loaded.
        obj.save(update_fields=form.changed_data if change else None)
        if obj.account:
            with account_transaction(obj.account.id):
                obj.account.save_changes()
        transaction.on_commit(assign_pending_numbers)


@admin.register(SubscriptionOrder)
class SubscriptionOrderAdmin(RestrictedAdmin):
    list_display = ["created_at", "account", "plan", "price", "status"]
    list_display_links = None
    list_filter = ["status"]
    list_select_related = ["account"]
    search_fields = ["account__email", "account__business_name"]
    readonly_fields = ["account", "plan", "price_cents", "status", "created_at"]
    actions = ["confirm_orders", "refuse_orders"]

    @admin.display(ordering="price_cents")
    def price(self, order: SubscriptionOrder) -> str:
        return format_money(order.price_cents)

    @admin.action(description="Confirm payment of the selected orders", permissions=["change"])
    def confirm_orders(self, request: HttpRequest, orders: QuerySet[SubscriptionOrder]) -> None:
        order_count = sum(decide_order(order, status=OrderStatus.CONFIRMED) for order in orders)
        self.message_user(request, f"Pending orders confirmed: {order_count}.")

    @admin.action(description="Refuse the selected orders", permissions=["change"])
    def refuse_orders(self, request: HttpRequest, orders: QuerySet[SubscriptionOrder]) -> None:
        order_count = sum(decide_order(order, status=OrderStatus.REFUSED) for order in orders)
        self.message_user(request, f"Pending orders refused: {order_count}.")
