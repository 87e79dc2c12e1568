from rest_framework.views import APIView


class PublicView(APIView):
    """A view that needs no token and ignores a stale one."""

    authentication_classes = ()
    permission_classes = ()
