from datetime import timedelta
from typing import Literal
from uuid import UUID

from django.http import HttpResponseBase
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from oriste.accounts.authentication import get_account
from oriste.client_requests.models import ClientRequest, RequestKind, RequestPhoto, get_requests_with_photo_ids
from oriste.client_requests.serializers import (
    NewRequestLinkSerializer,
    PhotoUploadSerializer,
    RequestLinkSerializer,
)
from oriste.client_requests.services import create_request
from oriste.client_requests.uploads import add_photos
from oriste.core.media import build_media_response
from oriste.core.rate_limits import enforce_rate_limit, get_client_ip
from oriste.core.serializers import parse_input
from oriste.core.views import ReadOnlySyncedViewSet, account_write

MAX_UPLOADS_PER_MINUTE = 30


class ClientRequestViewSet(ReadOnlySyncedViewSet[ClientRequest]):
    queryset = get_requests_with_photo_ids()
    serializer_class = RequestLinkSerializer

    @extend_schema(request=NewRequestLinkSerializer)
    @account_write
    def create(self, request: Request) -> Response:
        fields = parse_input(NewRequestLinkSerializer, request.data, context=self.get_serializer_context())
        return Response(self.get_serializer(create_request(**fields)).data, status=201)


class PhotoUploadView(APIView):
    """Public: the token in the path is the credential."""

    authentication_classes = []
    permission_classes = [AllowAny]
    parser_classes = [MultiPartParser]

    @extend_schema(
        request=PhotoUploadSerializer,
        responses={201: None},
        description="A refused photo is named as `photos.<index>` in a 400 response; the other photos are stored.",
    )
    def post(self, request: Request, token: str) -> Response:
        enforce_rate_limit(
            f"photo_upload:{get_client_ip(request)}", limit=MAX_UPLOADS_PER_MINUTE, window=timedelta(minutes=1)
        )
        client_request = get_object_or_404(ClientRequest, public_token=token, kind=RequestKind.PHOTO)
        uploads = parse_input(PhotoUploadSerializer, request.data)["photos"]
        try:
            add_photos(request=client_request, uploads=uploads)
        except ClientRequest.DoesNotExist as error:
            raise NotFound("The request was deleted during the upload.") from error
        return Response(status=201)


class RequestPhotoView(APIView):
    file_field: Literal["image", "thumbnail"] = "image"

    @extend_schema(responses={(200, "image/jpeg"): OpenApiTypes.BINARY})
    def get(self, request: Request, id: UUID) -> HttpResponseBase:
        photo = get_object_or_404(RequestPhoto, id=id, request__account=get_account(request))
        return build_media_response(request, getattr(photo, self.file_field), "image/jpeg")
