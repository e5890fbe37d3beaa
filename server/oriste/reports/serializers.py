from rest_framework import serializers

from oriste.core.serializers import CamelCaseSerializer, validate_year


class WeekQuerySerializer(CamelCaseSerializer):
    week = serializers.DateField(required=False, validators=[validate_year], help_text="Any day of the week.")


class DayCountsSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    call_count = serializers.IntegerField()
    missed_call_count = serializers.IntegerField()


class WeekTotalsSerializer(CamelCaseSerializer):
    call_count = serializers.IntegerField()
    missed_call_count = serializers.IntegerField()
    callback_count = serializers.IntegerField()
    new_client_count = serializers.IntegerField()
    appointment_count = serializers.IntegerField()
    sent_quote_count = serializers.IntegerField()
    accepted_quote_count = serializers.IntegerField()
    accepted_gross_cents = serializers.IntegerField()


class WeeklyReportSerializer(CamelCaseSerializer):
    week_start = serializers.DateField()
    days = DayCountsSerializer(many=True, source="totals.days")
    totals = WeekTotalsSerializer()
    previous_totals = WeekTotalsSerializer()
