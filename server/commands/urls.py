from django.urls import path

from commands import views

urlpatterns = [
    path("children/<uuid:child_id>/commands", views.CommandListView.as_view()),
    path("tablet/commands", views.PendingCommandsView.as_view()),
    path("tablet/acknowledgements", views.AcknowledgementsView.as_view()),
]
