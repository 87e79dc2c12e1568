from django.urls import path

from family import pages, views

urlpatterns = [
    path("households/<uuid:household_id>/family", views.FamilyView.as_view()),
    path("households/<uuid:household_id>/invites", views.InviteListView.as_view()),
    path("households/<uuid:household_id>/leave", views.HouseholdLeaveView.as_view()),
    path("invites/accept", views.InviteAcceptView.as_view()),
    path("invites/preview", views.InvitePreviewView.as_view()),
    path("invites/<uuid:invite_id>", views.InviteView.as_view()),
    path("invites/<uuid:invite_id>/resend", views.InviteResendView.as_view()),
    path("members/<uuid:member_id>/remove", views.MemberRemovalView.as_view()),
]

page_urlpatterns = [
    path("invite/<str:token>", pages.show_invite_page, name="invite-page"),
]
