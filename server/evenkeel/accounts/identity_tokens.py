"""Verification of Google's and Apple's ID tokens, and of the nonce that makes each single-use."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from typing import Any

import google.auth.jwt
import jwt
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from django.conf import settings
from django.core.signing import BadSignature, TimestampSigner
from django.utils.module_loading import import_string

from evenkeel.accounts.models import IdentityProvider, UsedNonce
from evenkeel.core.database import release_database_connection
from evenkeel.core.errors import DomainError

NONCE_LIFETIME = timedelta(minutes=10)
NONCE_SALT = "sign-in-nonce"
CLOCK_SKEW_SECONDS = 30
KEY_FETCH_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    # None unless the provider has verified the address.
    email: str | None


def generate_nonce() -> str:
    """Return a signed nonce. Nothing is stored until a valid token uses it."""
    return TimestampSigner(salt=NONCE_SALT).sign(secrets.token_urlsafe(16))


def redeem_id_token(*, provider: str, id_token: str) -> VerifiedIdentity:
    """Check the signature, issuer, audience, expiry and nonce of `id_token`, and use it up."""
    if provider not in settings.IDENTITY_PROVIDERS:
        raise _build_token_error(f"The provider {provider} is not configured.")
    try:
        claims = _decode_token(provider, id_token)
    except jwt.PyJWKClientConnectionError as error:
        detail = f"The signing keys of {provider} could not be fetched."
        raise DomainError("provider_unreachable", detail, status=503) from error
    except (jwt.PyJWTError, ValueError) as error:  # google-auth raises ValueError.
        raise _build_token_error("The signature, audience or expiry is invalid.") from error
    if claims.get("iss") not in settings.IDENTITY_PROVIDERS[provider]["issuers"]:
        raise _build_token_error(f"The issuer is not {provider}.")
    _consume_nonce(str(claims.get("nonce")))

    # Apple sends the flag as a boolean or as a string.
    has_verified_email = "email" in claims and claims.get("email_verified") in (True, "true")
    email = claims["email"].lower() if has_verified_email else None
    return VerifiedIdentity(subject=claims["sub"], email=email)


def _decode_token(provider: str, id_token: str) -> dict[str, Any]:
    configuration = settings.IDENTITY_PROVIDERS[provider]
    key_client = _get_key_client(settings.IDENTITY_KEY_CLIENT, configuration["jwks_url"])
    release_database_connection()  # The client may fetch the keys over the network.
    signing_key = key_client.get_signing_key_from_jwt(id_token)
    audiences = list(configuration["client_ids"].values())
    if provider == IdentityProvider.GOOGLE:
        claims: dict[str, Any] = google.auth.jwt.decode(  # type: ignore[no-untyped-call]
            id_token,
            certs=signing_key.key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo),
            audience=audiences,
            clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
        )
        return claims
    return jwt.decode(
        id_token,
        signing_key,
        algorithms=["RS256"],
        audience=audiences,
        leeway=CLOCK_SKEW_SECONDS,
        options={"require": ["exp", "sub"]},
    )


@cache
def _get_key_client(class_path: str, jwks_url: str) -> jwt.PyJWKClient:
    """One client for each provider, because the client caches the keys."""
    client_class: type[jwt.PyJWKClient] = import_string(class_path)
    return client_class(jwks_url, timeout=KEY_FETCH_TIMEOUT_SECONDS)


def _consume_nonce(nonce: str) -> None:
    try:
        value = TimestampSigner(salt=NONCE_SALT).unsign(nonce, max_age=NONCE_LIFETIME)
    except BadSignature as error:
        raise _build_token_error("The nonce has expired or is not this server's.") from error
    _, is_first_use = UsedNonce.objects.get_or_create(value=value)
    if not is_first_use:
        raise _build_token_error("The nonce was already used.")


def _build_token_error(detail: str) -> DomainError:
    return DomainError("invalid_id_token", detail, status=400)
