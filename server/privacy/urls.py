from django.urls import path

from privacy import deletion_page, pages, views

urlpatterns = [
    path("auth/confirmation-codes", views.ConfirmationCodeView.as_view()),
    path("households/<uuid:household_id>/exports", views.ExportListView.as_view()),
    path("exports/<uuid:export_id>/link", views.ExportLinkView.as_view()),
    path("children/<uuid:child_id>/delete", views.ChildDeletionView.as_view()),
    path("households/<uuid:household_id>/delete", views.HouseholdDeletionView.as_view()),
    path("me/delete", views.AccountDeletionView.as_view()),
]

page_urlpatterns = [
    path("delete", deletion_page.handle_deletion_page, name="deletion-page"),
    path("exports/<str:token>", pages.download_export, name="export-download"),
    path("privacy", pages.show_privacy_notice, name="privacy-notice"),
    path("terms", pages.show_terms, name="terms"),
]
