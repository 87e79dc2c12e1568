from django.urls import include, path

from family.urls import page_urlpatterns as family_pages
from privacy.urls import page_urlpatterns as privacy_pages

api_urlpatterns = [
    path("", include("accounts.urls")),
    path("", include("households.urls")),
    path("", include("schedules.urls")),
    path("", include("tablets.urls")),
    path("", include("commands.urls")),
    path("", include("activity.urls")),
    path("", include("dashboard.urls")),
    path("", include("family.urls")),
    path("", include("purchases.urls")),
    path("", include("privacy.urls")),
]

urlpatterns = [
    path("api/v1/", include(api_urlpatterns)),
    path("", include("health.urls")),
    *family_pages,
    *privacy_pages,
]

handler400 = "common.error_handlers.handle_bad_request"
handler404 = "common.error_handlers.handle_not_found"
handler500 = "common.error_handlers.handle_server_error"
