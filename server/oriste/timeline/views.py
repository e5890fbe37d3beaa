import logging
from datetime import timedelta
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.decorators import action
from rest_framework.exceptions import APIException
from rest_framework.request import Request
from rest_framework.response import Response

from oriste.clients.models import Client
from oriste.core.database import release_connection
from oriste.core.openapi import ErrorEnvelopeSerializer
from oriste.core.rate_limits import enforce_rate_limit
from oriste.core.serializers import CamelCaseSerializer
from oriste.core.views import AccountViewSet
from oriste.providers.model_server import ModelError
from oriste.timeline.suggestions import build_suggestion_prompt, request_suggestion

logger = logging.getLogger(__name__)

HOURLY_SUGGESTION_LIMIT = 60


class SuggestionUnavailable(APIException):
    status_code = 503
    default_code = "suggestion_unavailable"
    default_detail = "The language model gave no usable suggestion."


class ReplySuggestionSerializer(CamelCaseSerializer):
    text = serializers.CharField()


class TimelineViewSet(AccountViewSet[Client]):
    queryset = Client.objects.select_related("account")

    @extend_schema(request=None, responses={200: ReplySuggestionSerializer, 503: ErrorEnvelopeSerializer})
    @action(detail=True, methods=["post"], url_path="reply-suggestion")
    def suggest_reply(self, request: Request, **kwargs: Any) -> Response:
        client = self.get_object()
        enforce_rate_limit(f"suggestion:{client.account_id}", limit=HOURLY_SUGGESTION_LIMIT, window=timedelta(hours=1))
        prompt = build_suggestion_prompt(client)
        release_connection()
        try:
            return Response({"text": request_suggestion(prompt)})
        except ModelError as error:
            logger.warning("The reply suggestion for client %s failed: %s", client.id, error)
            raise SuggestionUnavailable from error
