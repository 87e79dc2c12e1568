from django.urls import path

from households import views

urlpatterns = [
    path("me", views.AccountView.as_view()),
    path("households", views.HouseholdListView.as_view()),
    path("households/<uuid:household_id>", views.HouseholdView.as_view()),
    path("households/<uuid:household_id>/children", views.ChildListView.as_view()),
    path("children/<uuid:child_id>", views.ChildView.as_view()),
]
