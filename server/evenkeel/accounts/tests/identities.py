"""Provider tokens and accounts for tests, signed by the local issuer."""

from dev.identity_issuer import issue_id_token
from evenkeel.accounts.identity_tokens import generate_nonce
from evenkeel.accounts.platform_sign_in import sign_in_with_provider

PROVIDER_EMAIL = "jo@example.com"


def build_provider_proof(provider="google", **claims):
    """Return the request body `{provider, idToken}` with a fresh nonce."""
    claims = {"email": PROVIDER_EMAIL, "nonce": generate_nonce()} | claims
    return {"provider": provider, "idToken": issue_id_token(provider=provider, **claims)}


def make_provider_user():
    """Create a user without a password, whom `build_provider_proof()` identifies."""
    return sign_in_with_provider(provider="google", id_token=build_provider_proof()["idToken"])
