import time
from datetime import timedelta

from django.conf import settings
from django.utils import timezone

from dev.switches import is_switch_on
from oriste.accounts.models import Account
from oriste.providers.language_model import Prompt
from oriste.providers.model_server import ModelError

FAILURE_SWITCH = "language-model-fails"
SUMMARY = (
    "Στάζει ο θερμοσίφωνας από χθες και πέφτει η ασφάλεια. Ζητά επίσκεψη αύριο το πρωί και τιμή για αντικατάσταση."
)
REPLY = "Σας ευχαριστώ για την ενημέρωση. Θα σας καλέσω σήμερα για να κανονίσουμε την επίσκεψη."


class CannedLanguageModel:
    """Answers as if it had read the canned transcript. The failure switch's scope is a business number."""

    def generate_json(self, prompt: Prompt) -> object:
        time.sleep(settings.STAND_IN_DELAY_SEC)
        account = Account.objects.get(id=prompt.account_id)
        if is_switch_on(FAILURE_SWITCH, account.business_number or ""):
            raise ModelError(f"The {FAILURE_SWITCH} switch is on")
        if prompt.schema_name == "reply_suggestion":
            return {"text": REPLY}
        tomorrow = timezone.localdate(timezone=account.zone) + timedelta(days=1)
        return {
            "summary": SUMMARY,
            "next_steps": ["Ζήτα φωτογραφία της βλάβης", "Στείλε προσφορά για 80 λίτρα"],
            "client_name": "Γιώργος Αντωνίου",
            "client_address": "Ερμού 25, Αθήνα",
            "visit_at": f"{tomorrow}T10:00",
            "quote_description": "Αντικατάσταση θερμοσίφωνα 80 λίτρων",
        }
