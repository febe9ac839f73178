from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.accounts.serializers import UserSerializer
from evenkeel.core.rate_limits import RateLimit
from evenkeel.core.views import ApiView
from evenkeel.couples.serializers import (
    CoupleSerializer,
    CoupleSettingsSerializer,
    InviteSerializer,
    JoinSerializer,
)
from evenkeel.couples.services import (
    create_invite,
    get_open_invite,
    join_couple,
    set_couple_timezone,
)

# A success does not clear the count: one known code would then allow unlimited guesses.
INVITE_LIMIT = RateLimit("invite", per_account="15 per 15 minutes")


class CouplesView(ApiView):
    @extend_schema(request=CoupleSettingsSerializer, responses={201: CoupleSerializer})
    def post(self, request: Request) -> Response:
        """Create the caller's invite, or replace its code."""
        couple = create_invite(user=self.user, **self.read_body(CoupleSettingsSerializer))
        return Response(self.serialize(CoupleSerializer, couple), status=201)


class InviteView(ApiView):
    @extend_schema(responses=InviteSerializer)
    def get(self, request: Request, code: str) -> Response:
        """Name the inviter, for the confirmation before joining."""
        INVITE_LIMIT.count_attempt(request, account=self.user.email)
        couple = get_open_invite(user=self.user, code=code)
        return Response(self.serialize(InviteSerializer, couple))


class JoinView(ApiView):
    @extend_schema(request=JoinSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        INVITE_LIMIT.count_attempt(request, account=self.user.email)
        join_couple(user=self.user, **self.read_body(JoinSerializer))
        return Response(self.serialize(UserSerializer, self.user))


class CurrentCoupleView(ApiView):
    @extend_schema(request=CoupleSettingsSerializer, responses=CoupleSerializer)
    def patch(self, request: Request) -> Response:
        couple = set_couple_timezone(user=self.user, **self.read_body(CoupleSettingsSerializer))
        return Response(self.serialize(CoupleSerializer, couple))
