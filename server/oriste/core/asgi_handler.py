from asgiref.sync import sync_to_async
from django.core.handlers.asgi import ASGIHandler
from django.http import HttpRequest, HttpResponseBase


class SyncViewsHandler(ASGIHandler):
    """Runs a request's middleware, view and rendering in one call to its thread, as a WSGI server does.

    Every view here is synchronous, and Django's own handler switches threads for each hook of each middleware.
    """

    def __init__(self) -> None:
        self.load_middleware(is_async=False)

    async def get_response_async(self, request: HttpRequest) -> HttpResponseBase:
        return await sync_to_async(self.get_response)(request)
