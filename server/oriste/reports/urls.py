from django.urls import path

from oriste.reports.views import ExportView, WeeklyReportView

urlpatterns = [
    path("reports/weekly", WeeklyReportView.as_view()),
    path("exports/<str:collection>", ExportView.as_view()),
]
