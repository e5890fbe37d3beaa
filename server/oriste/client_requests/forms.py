from typing import Any

from django import forms

from oriste.client_requests.models import DetailsField
from oriste.clients.models import Client

ERROR_MESSAGES = {
    "invalid": "Ελέγξτε το e-mail, π.χ. onoma@example.gr.",
    "max_length": "Γράψτε έως %(limit_value)d χαρακτήρες.",
    "null_characters_not_allowed": "Το κείμενο έχει μη έγκυρους χαρακτήρες.",
}


class DetailsForm(forms.ModelForm):  # type: ignore[type-arg]
    """Validates with the limits of the Client model. It is never saved: submit_details decides what to copy."""

    class Meta:
        model = Client
        fields = DetailsField.values
        labels = {"name": "Ονοματεπώνυμο", "address": "Διεύθυνση, όροφος, κουδούνι", "email": "E-mail"}
        widgets = {
            "name": forms.TextInput({"autocomplete": "name", "autocapitalize": "words"}),
            "address": forms.TextInput({"autocomplete": "street-address"}),
            "email": forms.EmailInput({"autocomplete": "email"}),
        }
        error_messages = dict.fromkeys(DetailsField.values, ERROR_MESSAGES)

    def clean(self) -> dict[str, Any]:
        if not self.errors and not any(self.cleaned_data.values()):
            raise forms.ValidationError("Συμπληρώστε τουλάχιστον ένα πεδίο.")
        return {name: " ".join(value.split()) for name, value in self.cleaned_data.items()}
