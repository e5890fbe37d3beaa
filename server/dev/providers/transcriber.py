import time
import wave
from array import array
from io import BytesIO

from django.conf import settings

from oriste.providers.transcriber import Segment

DIALOGUE = [
    "Ορίστε, παρακαλώ;",
    "Καλημέρα, Γιώργος Αντωνίου λέγομαι. Στάζει ο θερμοσίφωνας από χθες και πέφτει η ασφάλεια.",
    "Κλείστε τον διακόπτη και τη βάνα. Πού βρίσκεστε;",
    "Ερμού 25, στην Αθήνα. Πόσο θα κόστιζε ένας καινούριος, 80 λίτρα;",
    "Θα σας στείλω προσφορά. Στείλτε μου και μια φωτογραφία. Μπορώ να περάσω αύριο στις δέκα.",
    "Αύριο στις δέκα είναι καλά. Ευχαριστώ πολύ.",
]
"""The technician speaks first, and the speakers alternate."""


class CannedTranscriber:
    """Spreads one speaker's lines of `DIALOGUE` over the audio: the technician's if it begins with sound."""

    def transcribe_audio(self, wav: bytes) -> list[Segment]:
        time.sleep(settings.STAND_IN_DELAY_SEC / 2)
        with wave.open(BytesIO(wav)) as reader:
            turn_duration_sec = reader.getnframes() / reader.getframerate() / len(DIALOGUE)
            opening_samples = array("h", reader.readframes(reader.getframerate() // 2))
        first_index = 0 if max(opening_samples) > 1000 else 1
        return [
            Segment(index * turn_duration_sec, (index + 1) * turn_duration_sec, DIALOGUE[index])
            for index in range(first_index, len(DIALOGUE), 2)
        ]
