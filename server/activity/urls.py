from django.urls import path

from activity import views

urlpatterns = [
    path("tablet/report", views.TabletReportView.as_view()),
    path("children/<uuid:child_id>/activity", views.ActivityView.as_view()),
]
