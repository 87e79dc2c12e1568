from django.urls import path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from dev import views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *production_urlpatterns,
    path("api/dev/clock", views.ClockView.as_view()),
    path("api/dev/households", views.DemoHouseholdView.as_view()),
    path("api/dev/membership", views.MembershipOverrideView.as_view()),
    path("api/dev/reset", views.ResetView.as_view()),
]
