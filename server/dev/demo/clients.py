"""The invented clients of the demo plumber. Other demo modules look them up by key."""

from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from oriste.accounts.models import Account
from oriste.clients.models import Client
from oriste.clients.services import create_clients


@dataclass(frozen=True)
class DemoClient:
    name: str
    salutation: str
    phones: list[str]
    address: str = ""
    notes: str = ""
    email: str = ""
    is_blocked: bool = False


DEMO_CLIENTS = {
    "maria": DemoClient(
        "Μαρία Παπαδάκη",
        "κυρία Μαρία",
        ["+306940000101"],
        "Αιόλου 12",
        "3ος όροφος, δεξί κουδούνι.",
        "maria@example.com",
    ),
    "kostas": DemoClient("Κώστας Δημητρίου", "κύριε Κώστα", ["+306940000102"], "Φωκίωνος Νέγρη 31, Κυψέλη"),
    "nikos": DemoClient("Νίκος Αλεξίου", "Νίκο", ["+306940000103"], "Πατησίων 80", "Στάθμευση στην πυλωτή."),
    "taverna": DemoClient(
        "Ταβέρνα Ακρογιάλι",
        "κύριε Στέλιο",
        ["+302100000104", "+306940000104"],
        "Ακτή Θεμιστοκλέους 150, Πειραιάς",
        "Επισκέψεις πριν ανοίξει η κουζίνα. Θέλει τιμολόγιο.",
        "taverna@example.com",
    ),
    "eleni": DemoClient("Ελένη Βασιλείου", "κυρία Ελένη", ["+306940000105"], "Υμηττού 64, Παγκράτι"),
    "sotiris": DemoClient(
        "Σωτήρης Λάμπρου",
        "Σωτήρη",
        ["+306940000106"],
        "Θησέως 210, Καλλιθέα",
        "Λέβητας αερίου 24 kW, σέρβις κάθε χρόνο.",
    ),
    "unnamed": DemoClient("", "", ["+306970000142"]),
    "anna": DemoClient("Άννα Γεωργίου", "Άννα", ["+306940000107"], "Ζαΐμη 9, Εξάρχεια"),
    "christos": DemoClient("Χρήστος Οικονόμου", "Χρήστο", ["+306940000108"], "Πλαστήρα 45, Νέα Σμύρνη"),
    "giorgos": DemoClient("Γιώργος Αντωνίου", "Γιώργο", ["+306940000109", "+302100000109"], "Μεσογείων 302, Χολαργός"),
    "dimitra": DemoClient("Δήμητρα Σταύρου", "Δήμητρα", ["+306940000110"], "Δεκελείας 77", "Έχει σκύλο στην αυλή."),
    "alekos": DemoClient("Αλέκος Μαυρίδης", "κύριε Αλέκο", ["+306940000111"], "Ιερά Οδός 188, Αιγάλεω"),
    "ira": DemoClient(
        "Ήρα Καλογήρου", "Ήρα", ["+306940000112"], "Βεΐκου 23, Κουκάκι", "Δύο διαμερίσματα προς μίσθωση."
    ),
    "thanasis": DemoClient("Θανάσης Ρήγας", "Θανάση", ["+306940000113"], "Θηβών 140, Περιστέρι"),
    "katerina": DemoClient("Κατερίνα Ζαφειρίου", "Κατερίνα", ["+306940000114"], "Πανόρμου 58, Αμπελόκηποι"),
    "manolis": DemoClient("Μανώλης Φραγκιαδάκης", "Μανώλη", ["+306940000115"], "", "Εργολάβος, αναλαμβάνει μπάνια."),
    "sofia": DemoClient("Σοφία Μιχαηλίδου", "κυρία Σοφία", ["+306940000116"], "Παπάγου 101, Ζωγράφου"),
    "petros": DemoClient("Πέτρος Χατζής", "Πέτρο", ["+306940000117"], "Γούναρη 36, Γλυφάδα", "Ηλιακός 160 λίτρων."),
    "vasilis": DemoClient("Βασίλης Τσακίρης", "Βασίλη", ["+306940000118"], "Γαλατσίου 92"),
    "foteini": DemoClient("Φωτεινή Ιωάννου", "κυρία Φωτεινή", ["+306940000119"], "Κύπρου 14, Βύρωνας"),
    "building": DemoClient(
        "Πολυκατοικία Σκουφά 40", "κυρία Λίνα", ["+306940000120"], "Σκουφά 40", "Το κλειδί του λεβητοστασίου στον 1ο."
    ),
    "bakery": DemoClient("Φούρνος Το Στάχυ", "κύριε Ηλία", ["+306940000121", "+302100000121"], "Αχαρνών 233"),
    "landline": DemoClient("Ουρανία Πέτρου", "κυρία Ουρανία", ["+302100000122"], "Λένορμαν 120", "Δεν έχει κινητό."),
    "john": DemoClient("John Miller", "John", ["+447400123456"], "Αδριανού 55, Πλάκα", "Μιλάει μόνο αγγλικά."),
    "blocked": DemoClient("", "", ["+302100000199"], is_blocked=True),
}


def create_demo_rows(account: Account) -> None:
    now = timezone.now()
    clients = [
        Client(account=account, created_at=now - timedelta(days=4 * index), **vars(demo_client))
        for index, demo_client in enumerate(DEMO_CLIENTS.values())
    ]
    create_clients(account.id, clients)


def get_demo_client(account: Account, key: str) -> Client:
    return Client.objects.get(account=account, phones__contains=DEMO_CLIENTS[key].phones)
