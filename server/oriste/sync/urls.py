from django.urls import path

from oriste.sync.views import SyncView

urlpatterns = [path("sync", SyncView.as_view())]
