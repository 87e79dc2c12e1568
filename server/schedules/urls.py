from django.urls import path

from schedules import views

urlpatterns = [
    path("children/<uuid:child_id>/schedule", views.ScheduleView.as_view()),
    path("children/<uuid:child_id>/pin", views.PinView.as_view()),
    path("children/<uuid:child_id>/pin-reset", views.PinResetView.as_view()),
]
