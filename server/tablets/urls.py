from django.urls import path

from tablets import views

urlpatterns = [
    path("children/<uuid:child_id>/tablet", views.ChildTabletView.as_view()),
    path("tablet/config", views.TabletConfigView.as_view()),
    path("tablet/mode", views.TabletModeView.as_view()),
    path("pairings", views.PairingListView.as_view()),
    path("pairings/claim", views.PairingClaimView.as_view()),
    path("pairings/exchange", views.PairingExchangeView.as_view()),
]
