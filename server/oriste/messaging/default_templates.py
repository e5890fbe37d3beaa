from typing import Any

from oriste.accounts.models import Account
from oriste.core.transactions import account_transaction
from oriste.messaging.models import Template

DEFAULT_BODIES_BY_TITLE = {
    "Έρχομαι": "Γεια σας {name}, ξεκινάω τώρα και θα είμαι εκεί σε περίπου μισή ώρα.",
    "Θα σας καλέσω": "Γεια σας {name}, είμαι σε εργασία. Θα σας καλέσω μόλις τελειώσω.",
    "Επιβεβαίωση ραντεβού": "Γεια σας {name}, το ραντεβού μας κλείστηκε για {date} στις {time}. {business}",
    "Θα καθυστερήσω": "Γεια σας {name}, θα καθυστερήσω περίπου 20 λεπτά. Συγγνώμη για την αναμονή.",
    "Ήρθε το ανταλλακτικό": "Γεια σας {name}, ήρθε το ανταλλακτικό. Πότε σας βολεύει να περάσω; {business}",
    "Ευχαριστώ": "Σας ευχαριστούμε για την εμπιστοσύνη, {name}! Για ό,τι χρειαστείτε, είμαστε εδώ. {business}",
}


def create_default_templates(account: Account, **kwargs: Any) -> None:
    with account_transaction(account.id):
        Template.objects.bulk_create(
            Template(account=account, title=title, body=body) for title, body in DEFAULT_BODIES_BY_TITLE.items()
        )
