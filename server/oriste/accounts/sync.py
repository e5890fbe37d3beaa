from oriste.accounts.models import Account
from oriste.accounts.serializers.account import AccountSerializer
from oriste.core.collections import register_collection

register_collection("accounts", AccountSerializer, Account.objects.select_related("line"), account_field="id")
