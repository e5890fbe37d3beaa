from datetime import date
from typing import Any

from django.utils import timezone
from rest_framework import serializers
from stdnum.exceptions import ValidationError as InvalidNumber
from stdnum.gr import vat

from oriste.accounts.hours import get_intervals, get_public_holidays
from oriste.accounts.models import Account
from oriste.accounts.time_zones import get_time_zone_names
from oriste.core.errors import RuleError
from oriste.core.serializers import CamelCaseSerializer, RowSerializer, validate_year

TIME_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"


class WorkingHoursSerializer(CamelCaseSerializer):
    weekday = serializers.IntegerField(min_value=0, max_value=6)
    open = serializers.BooleanField()
    start = serializers.RegexField(TIME_PATTERN)
    end = serializers.RegexField(TIME_PATTERN)
    second_start = serializers.RegexField(TIME_PATTERN, allow_null=True, required=False)
    second_end = serializers.RegexField(TIME_PATTERN, allow_null=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # In a PATCH, DRF also treats the fields of a nested serializer as optional.
        if missing_names := {"weekday", "open", "start", "end"} - attrs.keys():
            raise RuleError("required", "This field is required.", min(missing_names))
        day_hours = {"second_start": None, "second_end": None, **attrs}
        if bool(day_hours["second_start"]) != bool(day_hours["second_end"]):
            raise RuleError("empty_interval", "secondStart and secondEnd must be given together.")
        intervals = list(get_intervals(day_hours))
        if not all(intervals):
            raise RuleError("empty_interval", "An interval's start and end must differ.")
        if len(intervals) == 2 and set(intervals[0]) & set(intervals[1]):
            raise RuleError("overlapping_intervals", "The two intervals of a day must not overlap.")
        return day_hours


class AccountSerializer(RowSerializer[Account]):
    vat_number = serializers.CharField(max_length=20, allow_blank=True, required=False)
    working_hours = WorkingHoursSerializer(many=True, required=False)
    holidays = serializers.SerializerMethodField()

    class Meta:
        model = Account
        fields = [
            "id",
            "email",
            "is_onboarded",
            "business_name",
            "trade",
            "vat_number",
            "default_vat_rate_bps",
            "business_number",
            "timezone",
            "language",
            "working_hours",
            "closed_on_holidays",
            "holidays",
            "time_off_until",
            "out_of_hours_reply",
            "missed_call_reply",
            "time_off_reply",
            "record_announcement",
            "created_at",
        ]
        read_only_fields = ["email"]
        extra_kwargs = {
            "trade": {"required": True},
            "default_vat_rate_bps": {"max_value": 3000},
            "time_off_until": {"validators": [validate_year]},
        }

    def get_holidays(self, account: Account) -> list[date]:
        """This year's and next year's. The weekly report stamps the account, so a phone's copy stays current."""
        year = timezone.now().year
        return sorted(get_public_holidays(year) | get_public_holidays(year + 1))

    def validate_vat_number(self, text: str) -> str:
        if not text:
            return ""
        try:
            number = vat.validate(text.upper().replace("ΕΛ", "EL"))
        except InvalidNumber as error:
            raise RuleError("invalid_vat_number", f"vatNumber is not a Greek VAT number: {error}") from None
        if int(number) == 0:
            raise RuleError("invalid_vat_number", "vatNumber must not be all zeros.")
        return number

    def validate_timezone(self, name: str) -> str:
        if name not in get_time_zone_names():
            raise RuleError("invalid_timezone", "timezone must be UTC or a canonical IANA location name.")
        return name

    def validate_working_hours(self, days: list[dict[str, Any]]) -> list[dict[str, Any]]:
        sorted_days = sorted(days, key=lambda day: day["weekday"])
        if [day["weekday"] for day in sorted_days] != list(range(7)):
            raise RuleError("invalid_weekdays", "workingHours must list each weekday from 0 to 6 once.")
        return sorted_days
