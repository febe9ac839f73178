"""Accounts that open with a Google or Apple identity."""

from collections.abc import Container

from django.conf import settings
from django.db import transaction

from evenkeel.accounts.identity_tokens import redeem_id_token
from evenkeel.accounts.models import PlatformIdentity, User
from evenkeel.accounts.services import create_user
from evenkeel.core.errors import DomainError


def list_provider_clients(*, providers: Container[str]) -> list[dict[str, str]]:
    """Return the configured OAuth clients of `providers`, one for each platform."""
    return [
        {"provider": provider, "platform": platform, "client_id": client_id}
        for provider, configuration in settings.IDENTITY_PROVIDERS.items()
        if provider in providers
        for platform, client_id in configuration["client_ids"].items()
    ]


def sign_in_with_provider(*, provider: str, id_token: str, timezone: str = "UTC") -> User:
    """Return the user of the token's subject, who is created at the first sign-in."""
    identity = redeem_id_token(provider=provider, id_token=id_token)
    users = User.objects.filter(identities__provider=provider, identities__subject=identity.subject)
    if user := users.first():
        return user
    if identity.email is None:
        raise DomainError("email_unverified", "The token has no verified email.", status=400)
    if User.objects.filter(email=identity.email).exists():
        raise DomainError("other_sign_in_method", "This email's account signs in another way.")
    with transaction.atomic():
        user = create_user(email=identity.email, password=None, timezone=timezone)
        PlatformIdentity.objects.create(user=user, provider=provider, subject=identity.subject)
    return user
