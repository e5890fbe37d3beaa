from datetime import datetime

from oriste.accounts.hours import is_open_at, is_time_off
from oriste.accounts.models import Account


def add_business_name(account: Account, text: str) -> str:
    return text if account.business_name in text else f"{account.business_name}: {text}"


def get_automatic_reply_text(account: Account, instant: datetime) -> str:
    last_day_off = account.time_off_until
    if last_day_off and is_time_off(account, instant.astimezone(account.zone).date()):
        reply = account.time_off_reply.replace("{date}", f"{last_day_off.day}/{last_day_off.month}")
    elif account.missed_call_reply and is_open_at(account, instant):
        reply = account.missed_call_reply
    else:
        reply = account.out_of_hours_reply
    return add_business_name(account, reply)
