"""The API's single error envelope: `{type, errors: [{code, detail, attr}]}`."""

from typing import Any

from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, JsonResponse
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.handler import ExceptionHandler
from drf_standardized_errors.types import ErrorResponse
from rest_framework import exceptions

from oriste.core.naming import to_camel_case


class RuleError(exceptions.ValidationError):
    """A request that breaks a product rule. The app translates `code`; `field` names the input at fault."""

    def __init__(self, code: str, detail: str, field: str | None = None) -> None:
        super().__init__({field: [detail]} if field else [detail], code)
        self.code = code


class RequestTooLarge(exceptions.APIException):
    status_code = 413
    default_code = "request_too_large"
    default_detail = "The request body exceeds the size limit."


class ApiExceptionHandler(ExceptionHandler):
    def convert_known_exceptions(self, exc: Exception) -> Exception:
        if isinstance(exc, RequestDataTooBig):
            return RequestTooLarge()
        return super().convert_known_exceptions(exc)


class CamelCaseErrorFormatter(ExceptionFormatter):
    def format_error_response(self, error_response: ErrorResponse) -> Any:
        for error in error_response.errors:
            # A detail may quote input with an unpaired surrogate, which UTF-8 cannot encode.
            error.detail = error.detail.encode(errors="replace").decode()
            if error.attr == "non_field_errors":
                error.attr = None
            elif error.attr:
                error.attr = to_camel_case(error.attr.removesuffix(".non_field_errors"))
        return super().format_error_response(error_response)


def build_error_envelope(code: str, detail: str) -> dict[str, Any]:
    """Builds the envelope for an error that is raised outside Django REST framework."""
    return {"type": "client_error", "errors": [{"code": code, "detail": detail, "attr": None}]}


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(build_error_envelope("not_found", "No route matches the path."), status=404)
