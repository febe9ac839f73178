from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.accounts.authentication import get_request_session
from evenkeel.accounts.passwords import change_password, reset_password
from evenkeel.accounts.reauthentication import reauthenticate_user
from evenkeel.accounts.serializers import (
    PasswordChangeSerializer,
    PasswordResetSerializer,
    ResetCodeSerializer,
    SignInSerializer,
    UserSerializer,
)
from evenkeel.accounts.tasks import deliver_reset_code
from evenkeel.accounts.views import LOGIN_LIMIT, build_sign_in_body
from evenkeel.core.jobs import enqueue_task
from evenkeel.core.rate_limits import RateLimit
from evenkeel.core.views import ApiView, PublicView

RESET_CODE_LIMIT = RateLimit("reset-code", per_account="3 per 15 minutes")
RESET_LIMIT = RateLimit("reset", per_account="15 per 15 minutes")


class ResetCodeView(PublicView):
    @extend_schema(request=ResetCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Email a password reset code. The response is the same for an unknown address."""
        email = self.read_body(ResetCodeSerializer)["email"]
        RESET_CODE_LIMIT.count_attempt(request, account=email)
        enqueue_task(deliver_reset_code, email=email)
        return Response(status=204)


class PasswordResetView(PublicView):
    @extend_schema(request=PasswordResetSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        """Set a new password with the emailed code, end every session and start a new one."""
        body = self.read_body(PasswordResetSerializer)
        RESET_LIMIT.count_attempt(request, account=body["email"])
        user = reset_password(**body)
        LOGIN_LIMIT.clear_attempts(account=user.email)
        return Response(build_sign_in_body(request, user))


class PasswordView(ApiView):
    @extend_schema(request=PasswordChangeSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        """Change or add the caller's password, and sign their other devices out."""
        proof = self.read_body(PasswordChangeSerializer)
        new_password = proof.pop("new_password")
        reauthenticate_user(user=self.user, request=request, **proof)
        change_password(session=get_request_session(request), new_password=new_password)
        return Response(self.serialize(UserSerializer, self.user))
