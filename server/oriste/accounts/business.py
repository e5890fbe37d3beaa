from oriste.accounts.models import Account
from oriste.core.link_pages import Business


def get_business(account: Account) -> Business:
    return Business(name=account.business_name, vat_number=account.vat_number, phone=account.business_number or "")
