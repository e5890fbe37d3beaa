from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.urls import path

from oriste.accounts.models import Account


def render_console(request: HttpRequest) -> HttpResponse:
    accounts = Account.objects.filter(line__isnull=False).select_related("line").order_by("-onboarded_at")
    return render(request, "dev/console.html", {"accounts": accounts})


urlpatterns = [path("", render_console)]
