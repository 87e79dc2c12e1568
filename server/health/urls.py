from django.urls import path

from health import views

urlpatterns = [
    path("health", views.report_liveness),
    path("ready", views.report_readiness),
]
