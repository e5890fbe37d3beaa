import logging
import secrets
from datetime import timedelta

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework.exceptions import APIException, PermissionDenied

from oriste.accounts.models import Account, Language, SignInCode
from oriste.core.errors import RuleError
from oriste.core.rate_limits import enforce_rate_limit

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5

SUBJECT_AND_BODY: dict[str, tuple[str, str]] = {
    Language.GREEK: (
        "{code} είναι ο κωδικός σου για το Oriste",
        "Ο κωδικός σύνδεσής σου είναι {code}.\n\nΙσχύει για 10 λεπτά. Αν δεν τον ζήτησες εσύ, αγνόησε αυτό το μήνυμα.",
    ),
    Language.ENGLISH: (
        "{code} is your Oriste code",
        "Your sign-in code is {code}.\n\nIt is valid for 10 minutes. If you did not ask for it, ignore this message.",
    ),
}


class MailUnavailable(APIException):
    status_code = 503
    default_code = "mail_unavailable"
    default_detail = "The mail server did not accept the message."


def hash_code(email: str, code: str) -> str:
    # A keyed digest: a plain hash of six digits could be reversed from a database dump.
    return salted_hmac("sign_in_code", f"{email}:{code}", algorithm="sha256").hexdigest()


def send_sign_in_code(*, email: str, language: str, client_ip: str) -> None:
    """Replaces any earlier code of `email`. It never reads the accounts, so it cannot reveal whether one exists."""
    hour = timedelta(hours=1)
    enforce_rate_limit(f"sign-in-ip:{client_ip}", limit=settings.SIGN_IN_CODES_PER_IP_PER_HOUR, window=hour)
    enforce_rate_limit(f"sign-in-email:{email}", limit=settings.SIGN_IN_CODES_PER_ADDRESS_PER_HOUR, window=hour)

    code = f"{secrets.randbelow(1_000_000):06}"
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_digest": hash_code(email, code),
            "language": language,
            "attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )
    subject, body = SUBJECT_AND_BODY[language]
    try:
        send_mail(subject.format(code=code), body.format(code=code), None, [email])
    except OSError as error:
        logger.error("Sending a sign-in code failed with %s.", type(error).__name__)
        raise MailUnavailable from None


def verify_sign_in_code(*, email: str, code: str) -> Account:
    """Consumes the code and returns the account of `email`, which is created on the first sign-in."""
    with transaction.atomic():
        stored_code = SignInCode.objects.select_for_update().filter(email=email, expires_at__gt=timezone.now()).first()
        if stored_code is None:
            raise RuleError("code_expired", "email has no valid code; request a new one.", "code")
        if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
            raise RuleError("too_many_attempts", f"The code allows {MAX_ATTEMPT_COUNT} attempts.", "code")
        if constant_time_compare(stored_code.code_digest, hash_code(email, code)):
            stored_code.delete()
            return get_or_create_active_account(email, stored_code.language)
        stored_code.attempt_count += 1
        stored_code.save()
    # Raised outside the transaction, so the failed attempt is committed.
    raise RuleError("code_incorrect", "code does not match.", "code")


def get_or_create_active_account(email: str, language: str) -> Account:
    account = Account.objects.filter(email=email).first() or Account.objects.create_account(email, language=language)
    if not account.is_active:
        raise PermissionDenied("The operator has suspended this account.", "account_suspended")
    return account
