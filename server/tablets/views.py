from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from access.callers import get_parent_token, get_tablet, get_user
from access.lookups import get_child, get_editable_child
from access.permissions import IsTablet
from common.errors import ApiError, ErrorCode
from common.rate_limits import (
    enforce_rate_limit,
    enforce_rate_limit_if_available,
    get_client_address,
)
from common.views import PublicView
from households.serializers import ChildSerializer
from tablets.config import get_tablet_with_config
from tablets.models import TabletMode
from tablets.pairing import claim_pairing, create_pairing, exchange_pairing
from tablets.serializers import (
    DeviceInfoSerializer,
    PairingClaimSerializer,
    PairingExchangeSerializer,
    PairingSecretSerializer,
    PairingSerializer,
    TabletConfigSerializer,
    TabletCredentialsSerializer,
    TabletModeUpdateSerializer,
    TabletRegistrationSerializer,
)
from tablets.services import create_tablet, remove_tablet, set_tablet_mode


class ChildTabletView(APIView):
    @extend_schema(
        operation_id="registerTablet",
        request=TabletRegistrationSerializer,
        responses={201: TabletCredentialsSerializer},
    )
    def post(self, request: Request, child_id: UUID) -> Response:
        """Make the calling device the child's tablet, in single mode."""
        get_editable_child(request, child_id)
        tablet = create_tablet(
            child_id=child_id,
            mode=TabletMode.SINGLE,
            registration_token=get_parent_token(request),
            **TabletRegistrationSerializer.parse(request.data),
        )
        return Response(
            TabletCredentialsSerializer.serialize(tablet), status=status.HTTP_201_CREATED
        )

    @extend_schema(operation_id="removeTablet", responses={204: None})
    def delete(self, request: Request, child_id: UUID) -> Response:
        """Unpair the child's tablet. The schedule and the history stay."""
        get_editable_child(request, child_id)
        remove_tablet(child_id=child_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


def build_config_response(request: Request) -> Response:
    tablet = get_tablet_with_config(get_tablet(request).id)
    if tablet is None:
        raise ApiError(ErrorCode.DEVICE_REMOVED)
    return Response(TabletConfigSerializer.serialize(tablet))


class TabletConfigView(APIView):
    permission_classes = [IsTablet]

    @extend_schema(operation_id="getTabletConfig", responses=TabletConfigSerializer)
    def get(self, request: Request) -> Response:
        """Return everything that the calling tablet needs to run offline."""
        return build_config_response(request)


class TabletModeView(APIView):
    permission_classes = [IsTablet]

    @extend_schema(
        operation_id="setTabletMode",
        request=TabletModeUpdateSerializer,
        responses=TabletConfigSerializer,
    )
    def put(self, request: Request) -> Response:
        """Switch the calling tablet to single mode. Only pairing leads to paired mode."""
        values = TabletModeUpdateSerializer.parse(request.data)
        set_tablet_mode(tablet=get_tablet(request), **values)
        return build_config_response(request)


class PairingListView(APIView):
    permission_classes = [AllowAny]

    def perform_authentication(self, request: Request) -> None:
        """A device whose token the server does not know pairs as a new one."""
        try:
            super().perform_authentication(request)
        except ApiError as error:
            if error.code != ErrorCode.INVALID_TOKEN:
                raise

    @extend_schema(
        operation_id="createPairing",
        request=DeviceInfoSerializer,
        responses={201: PairingSerializer},
    )
    def post(self, request: Request) -> Response:
        """Get a code to show. The exchange revokes the parent token that this device holds."""
        enforce_rate_limit("pairing_per_address", get_client_address(request))
        offer = create_pairing(caller=request.auth, **DeviceInfoSerializer.parse(request.data))
        return Response(PairingSerializer.serialize(offer), status=status.HTTP_201_CREATED)


class PairingClaimView(APIView):
    @extend_schema(
        operation_id="claimPairing", request=PairingClaimSerializer, responses=ChildSerializer
    )
    def post(self, request: Request) -> Response:
        """Pair the tablet that shows `code` with a child. Needs an active membership."""
        enforce_rate_limit("pairing_claim_per_address", get_client_address(request))
        enforce_rate_limit("pairing_claim_per_user", str(get_user(request).id))
        values = PairingClaimSerializer.parse(request.data)
        child_id = values.pop("child_id")
        claim_pairing(child=get_child(request, child_id), **values)
        return Response(ChildSerializer.serialize(get_child(request, child_id)))


class PairingExchangeView(PublicView):
    @extend_schema(
        operation_id="exchangePairing",
        request=PairingSecretSerializer,
        responses=PairingExchangeSerializer,
    )
    def post(self, request: Request) -> Response:
        """Poll a pairing, and collect the device token once it is claimed. Idempotent."""
        enforce_rate_limit_if_available("pairing_exchange_per_address", get_client_address(request))
        result = exchange_pairing(**PairingSecretSerializer.parse(request.data))
        return Response(PairingExchangeSerializer.serialize(result))
