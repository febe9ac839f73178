from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from evenkeel.accounts.identity_tokens import generate_nonce
from evenkeel.accounts.models import IdentityProvider
from evenkeel.accounts.platform_sign_in import list_provider_clients, sign_in_with_provider
from evenkeel.accounts.serializers import (
    NonceSerializer,
    PlatformSignInSerializer,
    ProviderClientListSerializer,
    SignInSerializer,
)
from evenkeel.accounts.views import build_sign_in_body
from evenkeel.core.rate_limits import RateLimit
from evenkeel.core.views import ApiView, PublicView

PLATFORM_LIMIT = RateLimit("platform", per_account="10 per 15 minutes")


class ProvidersView(PublicView):
    @extend_schema(responses=ProviderClientListSerializer)
    def get(self, request: Request) -> Response:
        """The configured sign-in providers, with their client id for each platform."""
        clients = list_provider_clients(providers=IdentityProvider.values)
        return Response(self.serialize(ProviderClientListSerializer, {"results": clients}))


class OwnProvidersView(ApiView):
    @extend_schema(responses=ProviderClientListSerializer)
    def get(self, request: Request) -> Response:
        """The providers with which the caller can reauthenticate."""
        providers = set(self.user.identities.values_list("provider", flat=True))
        clients = list_provider_clients(providers=providers)
        return Response(self.serialize(ProviderClientListSerializer, {"results": clients}))


class NonceView(PublicView):
    @extend_schema(request=None, responses=NonceSerializer)
    def post(self, request: Request) -> Response:
        """A nonce for the provider to put into an ID token. It works once, within 10 minutes."""
        return Response(self.serialize(NonceSerializer, {"nonce": generate_nonce()}))


class PlatformSignInView(PublicView):
    @extend_schema(request=PlatformSignInSerializer, responses=SignInSerializer)
    def post(self, request: Request) -> Response:
        """Sign in with a provider's ID token. The first sign-in creates the account."""
        body = self.read_body(PlatformSignInSerializer)
        PLATFORM_LIMIT.count_attempt(request, account=body["id_token"])
        return Response(build_sign_in_body(request, sign_in_with_provider(**body)))
