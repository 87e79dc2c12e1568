from django.urls import path

from purchases import views

urlpatterns = [
    path("households/<uuid:household_id>/purchases", views.PurchaseListView.as_view()),
]
