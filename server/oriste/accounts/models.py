import uuid
from datetime import datetime, timedelta
from typing import Any, ClassVar
from zoneinfo import ZoneInfo

from django.conf import settings
from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.core.exceptions import ValidationError
from django.db import models, transaction
from django.utils import timezone as django_timezone

from oriste.core.models import SyncCounter
from oriste.core.phone_numbers import is_mobile_number
from oriste.core.write_context import claim_version


class Trade(models.TextChoices):
    PLUMBER = "plumber"
    ELECTRICIAN = "electrician"
    REFRIGERATION = "refrigeration"
    OTHER = "other"


class Language(models.TextChoices):
    GREEK = "el"
    ENGLISH = "en"


class Platform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Plan(models.TextChoices):
    MONTHLY = "monthly"
    YEARLY = "yearly"


class SubscriptionStatus(models.TextChoices):
    TRIAL = "trial"
    ACTIVE = "active"
    EXPIRED = "expired"


class OrderStatus(models.TextChoices):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    REFUSED = "refused"


def get_default_working_hours() -> list[dict[str, Any]]:
    interval = {"start": "08:00", "end": "17:00", "second_start": None, "second_end": None}
    return [{"weekday": weekday, "open": weekday < 5, **interval} for weekday in range(7)]


def get_trial_expiry() -> datetime:
    return django_timezone.now() + timedelta(days=settings.TRIAL_DAYS)


class AccountManager(BaseUserManager["Account"]):
    @transaction.atomic
    def create_account(self, email: str, *, password: str | None = None, **values: Any) -> "Account":
        account = self.model(email=email.lower(), **values)
        account.set_password(password)
        account.save()
        SyncCounter.objects.create(account=account, version=account.version)
        return account

    def create_superuser(self, email: str, password: str) -> "Account":
        return self.create_account(email, password=password, is_staff=True, is_superuser=True)


class Account(AbstractBaseUser, PermissionsMixin):
    """A technician's business. An operator is an account with `is_staff` and a password for the admin site."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    version = models.BigIntegerField(default=1, editable=False)
    created_at = models.DateTimeField(default=django_timezone.now, editable=False)
    email = models.EmailField(unique=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    onboarded_at = models.DateTimeField(null=True, editable=False)

    business_name = models.CharField(max_length=80)
    trade = models.CharField(max_length=20, choices=Trade.choices, default=Trade.OTHER)
    vat_number = models.CharField(max_length=9, blank=True)
    default_vat_rate_bps = models.PositiveSmallIntegerField(default=2400)
    timezone = models.CharField(max_length=64, default="Europe/Athens")
    language = models.CharField(max_length=2, choices=Language.choices, default=Language.GREEK)

    working_hours = models.JSONField(default=get_default_working_hours)
    closed_on_holidays = models.BooleanField(default=False)
    time_off_until = models.DateField(null=True, blank=True)
    out_of_hours_reply = models.CharField(
        max_length=500, default="Αν δεν μας βρήκατε, θα σας καλέσουμε εμείς το συντομότερο."
    )
    missed_call_reply = models.CharField(max_length=500, blank=True)
    time_off_reply = models.CharField(
        max_length=500, default="Απουσιάζουμε έως και {date}. Θα σας καλέσουμε μόλις επιστρέψουμε."
    )
    record_announcement = models.BooleanField(default=True)

    plan = models.CharField(max_length=10, choices=Plan.choices, null=True, blank=True)
    subscription_expires_at = models.DateTimeField(default=get_trial_expiry)
    last_reported_week = models.DateField(null=True, editable=False)

    objects: ClassVar[AccountManager] = AccountManager()

    USERNAME_FIELD = "email"

    def save_changes(self, **values: Any) -> None:
        """Writes `values` and stamps the row for sync. Call it inside `account_transaction`."""
        for name, value in values.items():
            setattr(self, name, value)
        self.version = claim_version(self.id, Account)
        self.save(update_fields=[*values, "version"])

    def translate(self, *, el: str, en: str) -> str:
        return en if self.language == Language.ENGLISH else el

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @property
    def is_onboarded(self) -> bool:
        return self.onboarded_at is not None

    @property
    def business_number(self) -> str | None:
        return self.line.number if hasattr(self, "line") else None

    @property
    def sms_sender(self) -> str | None:
        return (self.line.sms_sender or self.line.number) if hasattr(self, "line") else None


class BusinessNumber(models.Model):
    """A number in the operator's pool."""

    number = models.CharField(max_length=16, unique=True)
    sms_sender = models.CharField(
        "SMS sender",
        max_length=16,
        null=True,
        blank=True,
        unique=True,
        help_text="A mobile number for SMS, if the carrier does not carry SMS on the business number.",
    )
    account = models.OneToOneField(Account, models.SET_NULL, null=True, editable=False, related_name="line")
    is_retired = models.BooleanField(default=False, help_text="A retired number is never assigned.")

    def __str__(self) -> str:
        return self.number

    def clean(self) -> None:
        if self.sms_sender and not is_mobile_number(self.sms_sender):
            raise ValidationError(f"The SMS sender {self.sms_sender} is not a mobile number.")
        # Calls and SMS are routed by either column, so a number in both would reach the wrong account.
        other_lines = BusinessNumber.objects.exclude(pk=self.pk)
        if other_lines.filter(sms_sender=self.number).exists():
            raise ValidationError(f"{self.number} is already the SMS sender of another business number.")
        if other_lines.filter(number=self.sms_sender).exists():
            raise ValidationError(f"The SMS sender {self.sms_sender} is already a business number.")


class SignInCode(models.Model):
    email = models.EmailField(primary_key=True)
    code_digest = models.CharField(max_length=64)
    language = models.CharField(max_length=2, choices=Language.choices)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()


class Device(models.Model):
    """A signed-in phone and its session. The row is deleted on sign-out."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    account = models.ForeignKey(Account, models.CASCADE, related_name="devices")
    token_digest = models.CharField(max_length=64, unique=True)
    name = models.CharField(max_length=100, blank=True)
    platform = models.CharField(max_length=10, choices=Platform.choices, null=True)
    push_token = models.CharField(max_length=1024, blank=True, db_index=True)
    voip_token = models.CharField(max_length=1024, blank=True, db_index=True)
    created_at = models.DateTimeField(default=django_timezone.now)
    last_seen_at = models.DateTimeField(default=django_timezone.now)
    expires_at = models.DateTimeField()


class PendingPush(models.Model):
    """A notification that the gateway has not accepted yet."""

    device = models.ForeignKey(Device, models.CASCADE, related_name="+")
    title = models.TextField()
    body = models.TextField()
    path = models.TextField()
    created_at = models.DateTimeField(default=django_timezone.now)
    next_attempt_at = models.DateTimeField(default=django_timezone.now, db_index=True)


class SubscriptionOrder(models.Model):
    account = models.ForeignKey(Account, models.CASCADE, related_name="orders")
    plan = models.CharField(max_length=10, choices=Plan.choices)
    price_cents = models.PositiveIntegerField()
    status = models.CharField(max_length=10, choices=OrderStatus.choices, default=OrderStatus.PENDING)
    created_at = models.DateTimeField(default=django_timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["account"], condition=models.Q(status="pending"), name="one_pending_order")
        ]
