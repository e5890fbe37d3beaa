from rest_framework import serializers

from oriste.accounts.models import OrderStatus, Plan, SubscriptionStatus
from oriste.core.serializers import CamelCaseSerializer, UtcDateTimeField


class PlanSerializer(CamelCaseSerializer):
    id = serializers.ChoiceField(Plan.choices)
    price_cents = serializers.IntegerField()
    month_count = serializers.IntegerField()


class OrderSerializer(CamelCaseSerializer):
    plan_id = serializers.ChoiceField(Plan.choices, source="plan")
    status = serializers.ChoiceField(OrderStatus.choices, read_only=True)


class SubscriptionSerializer(CamelCaseSerializer):
    status = serializers.ChoiceField(SubscriptionStatus.choices)
    plan_id = serializers.ChoiceField(Plan.choices, allow_null=True)
    expires_at = UtcDateTimeField()
    order = OrderSerializer(allow_null=True)
    plans = PlanSerializer(many=True)
    payment_instructions = serializers.CharField()
