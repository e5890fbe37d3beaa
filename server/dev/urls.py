import pkgutil

from django.urls import include, path

from config import urls as production
from dev import console

console_routes = [
    path("dev/", include(f"dev.console.{module.name}")) for module in pkgutil.iter_modules(console.__path__)
]

urlpatterns = [*console_routes, *production.urlpatterns]
handler404 = production.handler404
