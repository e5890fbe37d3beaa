import json
from pathlib import Path


def load_shared_cases(name):
    """Reads a file of cases that the app's tests read too."""
    return json.loads((Path(__file__).parents[4] / "test-cases" / f"{name}.json").read_text())
