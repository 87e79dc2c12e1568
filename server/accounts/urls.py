from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/codes", views.SignInCodeView.as_view()),
    path("auth/tokens", views.SignInView.as_view()),
    path("auth/token", views.SignOutView.as_view()),
]
