from django.urls import path

from dashboard import views

urlpatterns = [
    path("children/<uuid:child_id>/dashboard", views.DashboardView.as_view()),
    path("households/<uuid:household_id>/overview", views.OverviewView.as_view()),
]
