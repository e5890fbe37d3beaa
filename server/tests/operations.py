"""The operations of openapi.yaml, so that a test over them covers each new route too."""

from dataclasses import dataclass
from pathlib import Path

import yaml

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.yaml"
OPENAPI = yaml.safe_load(OPENAPI_PATH.read_text())


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    body_properties: dict

    def __str__(self):
        return f"{self.method} {self.path}"


def get_body_properties(definition):
    content = definition.get("requestBody", {}).get("content", {})
    reference = content.get("application/json", {}).get("schema", {}).get("$ref")
    return OPENAPI["components"]["schemas"][reference.split("/")[-1]]["properties"] if reference else {}


OPERATIONS = [
    Operation(method.upper(), path, get_body_properties(definition))
    for path, definitions in OPENAPI["paths"].items()
    for method, definition in definitions.items()
]
