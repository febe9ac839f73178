from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.accounts.authentication import get_request_session
from evenkeel.accounts.models import User
from evenkeel.accounts.serializers import (
    LoginSerializer,
    ProfileSerializer,
    SignInSerializer,
    SignupSerializer,
    UserSerializer,
)
from evenkeel.accounts.services import authenticate_user, create_user, update_profile
from evenkeel.accounts.sessions import end_other_sessions, end_sessions, start_session
from evenkeel.core.rate_limits import RateLimit
from evenkeel.core.views import ApiView, PublicView

SIGNUP_LIMIT = RateLimit("signup", per_account="10 per 15 minutes")
LOGIN_LIMIT = RateLimit("login", per_account="10 per 15 minutes")


def build_sign_in_body(request: Request, user: User) -> dict[str, Any]:
    """Start a session for `user` and return `{token, user}`."""
    sign_in = {"token": start_session(user=user), "user": user}
    return SignInSerializer(sign_in, context={"request": request}).data


class SignupView(PublicView):
    @extend_schema(request=SignupSerializer, responses={201: SignInSerializer})
    def post(self, request: Request) -> Response:
        body = self.read_body(SignupSerializer)
        SIGNUP_LIMIT.count_attempt(request, account=body["email"])
        return Response(build_sign_in_body(request, create_user(**body)), status=201)


class LoginView(PublicView):
    @extend_schema(request=LoginSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        body = self.read_body(LoginSerializer)
        LOGIN_LIMIT.count_attempt(request, account=body["email"])
        user = authenticate_user(**body)
        LOGIN_LIMIT.clear_attempts(account=body["email"])
        return Response(build_sign_in_body(request, user))


class LogoutView(ApiView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        end_sessions(sessions=[get_request_session(request)])
        return Response(status=204)


class LogoutOthersView(ApiView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """End the caller's other sessions and close their sockets."""
        end_other_sessions(session=get_request_session(request))
        return Response(status=204)


class MeView(ApiView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(self.serialize(UserSerializer, self.user))

    @extend_schema(request=ProfileSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        user = update_profile(user=self.user, changes=self.read_body(ProfileSerializer))
        return Response(self.serialize(UserSerializer, user))
