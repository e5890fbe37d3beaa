from django.urls import path, re_path

from oriste.core.views import create_router
from oriste.quotes.pages import handle_quote_page, record_quote_view
from oriste.quotes.views import QuoteViewSet

router = create_router()
router.register("quotes", QuoteViewSet)

urlpatterns = [
    *router.urls,
    path("q/<str:token>/view", record_quote_view),
    # Matches any remainder, so that a truncated or mangled link gets the notice page.
    re_path(r"^q/(?P<token>.*)$", handle_quote_page),
]
