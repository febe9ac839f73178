"""A local stand-in for Google and Apple, which signs real ID tokens with this process's key."""

import time
from functools import cache
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

KEY_ID = "local"
CLIENT_ID = "evenkeel-preview"

# Only the preview has a client, so a phone shows no button that would open the real provider.
LOCAL_PROVIDERS: dict[str, dict[str, Any]] = {
    provider: {
        "issuers": [f"https://{provider}.invalid"],
        "jwks_url": f"https://{provider}.invalid/keys",
        "client_ids": {"web": CLIENT_ID},
    }
    for provider in ("apple", "google")
}


class LocalKeyClient(jwt.PyJWKClient):
    def fetch_data(self) -> Any:
        return build_key_set()


@cache
def get_signing_key() -> jwt.PyJWK:
    private_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    return jwt.PyJWK(RSAAlgorithm.to_jwk(private_key, as_dict=True), "RS256")


def build_key_set() -> dict[str, Any]:
    public_key = RSAAlgorithm.to_jwk(get_signing_key().key.public_key(), as_dict=True)
    return {"keys": [{**public_key, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]}


def issue_id_token(*, provider: str, email: str, nonce: str, **claim_overrides: Any) -> str:
    issued_at = int(time.time())
    claims = {
        "iss": LOCAL_PROVIDERS[provider]["issuers"][0],
        "aud": CLIENT_ID,
        "sub": f"subject-of-{email}",
        "email": email,
        "email_verified": True,
        "nonce": nonce,
        "iat": issued_at,
        "exp": issued_at + 3600,
    }
    return jwt.encode(claims | claim_overrides, get_signing_key(), "RS256", {"kid": KEY_ID})
