from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from common.redis import build_redis_key, get_redis_client
from common.views import PublicView
from dev.clock import get_offset_ms, set_offset_ms
from dev.demo_households import create_demo_household
from dev.memberships import set_membership
from dev.serializers import ClockSerializer, DemoHouseholdSerializer, MembershipOverrideSerializer


class DevView(PublicView):
    # Keeps these endpoints out of the OpenAPI file.
    schema = None


class ClockView(DevView):
    def get(self, request: Request) -> Response:
        return Response({"offsetMs": get_offset_ms()})

    def post(self, request: Request) -> Response:
        set_offset_ms(round(ClockSerializer.parse(request.data)["offset_ms"]))
        return self.get(request)


class DemoHouseholdView(DevView):
    def post(self, request: Request) -> Response:
        result = create_demo_household(**DemoHouseholdSerializer.parse(request.data))
        return Response(result, status=status.HTTP_201_CREATED)


class MembershipOverrideView(DevView):
    def post(self, request: Request) -> Response:
        set_membership(**MembershipOverrideSerializer.parse(request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ResetView(DevView):
    def post(self, request: Request) -> Response:
        set_offset_ms(0)
        client = get_redis_client()
        for key in client.scan_iter(build_redis_key("rate-limit", "*")):
            client.delete(key)
        return Response(status=status.HTTP_204_NO_CONTENT)
