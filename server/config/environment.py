"""Conversions from environment variables to Django settings."""

from typing import Any

from cryptography.fernet import Fernet, MultiFernet
from django.core.exceptions import ImproperlyConfigured
from environ import Env

MIN_SECRET_LENGTH = 32
AI_CAPABILITIES = ("tagging", "story_text", "story_image", "date_ideas", "transcription")
KNOWN_IDENTITY_PROVIDERS = {
    "apple": {
        "issuers": ["https://appleid.apple.com"],
        "jwks_url": "https://appleid.apple.com/auth/keys",
        "platforms": ["ios"],
    },
    "google": {
        "issuers": ["https://accounts.google.com", "accounts.google.com"],
        "jwks_url": "https://www.googleapis.com/oauth2/v3/certs",
        "platforms": ["ios", "android"],
    },
}

env = Env()


def read_secret(name: str) -> str:
    secret: str = env.str(name)
    if len(secret.strip()) < MIN_SECRET_LENGTH:
        raise ImproperlyConfigured(f"{name} must have at least {MIN_SECRET_LENGTH} characters")
    return secret


def read_encryption_keys() -> list[str]:
    keys: list[str] = env.list("ENCRYPTION_KEYS")
    try:
        MultiFernet([Fernet(key) for key in keys])
    except ValueError as error:
        message = "ENCRYPTION_KEYS must be a comma-separated list of one or more Fernet keys"
        raise ImproperlyConfigured(message) from error
    return keys


def read_ai_endpoints() -> dict[str, dict[str, str]]:
    """Return the self-hosted endpoint of each capability whose AI_<CAPABILITY>_URL is set."""
    endpoints = {}
    for capability in AI_CAPABILITIES:
        prefix = f"AI_{capability.upper()}"
        if url := env.str(f"{prefix}_URL", default=""):
            endpoints[capability] = {
                "url": url,
                "model": env.str(f"{prefix}_MODEL"),
                "api_key": env.str(f"{prefix}_API_KEY", default=""),
            }
    return endpoints


def read_identity_providers() -> dict[str, dict[str, Any]]:
    """Return each provider that has a <PROVIDER>_<PLATFORM>_CLIENT_ID, with its `client_ids`."""
    providers = {}
    for name, provider in KNOWN_IDENTITY_PROVIDERS.items():
        client_ids = {
            platform: client_id
            for platform in provider["platforms"]
            if (client_id := env.str(f"{name}_{platform}_CLIENT_ID".upper(), default=""))
        }
        if client_ids:
            providers[name] = {**provider, "client_ids": client_ids}
    return providers


def build_databases(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url)
    options = database.setdefault("OPTIONS", {})
    # Prepared statements: planning a query takes PostgreSQL longer than running it.
    options.update(server_side_binding=True, prepare_threshold=1)
    options["pool"] = {
        "min_size": 2,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 5,
        # Ends the pool's exponential backoff early, so that a long outage does not delay recovery.
        "reconnect_timeout": 3,
    }
    return {"default": database}


def build_channel_layers(redis_url: str) -> dict[str, Any]:
    # This layer keeps groups in the web process, so open sockets survive a restart of Redis.
    backend = "channels_redis.pubsub.RedisPubSubChannelLayer"
    return {"default": {"BACKEND": backend, "CONFIG": {"hosts": [redis_url]}}}
