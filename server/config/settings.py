"""Production settings. A missing variable without a default stops the process at startup."""

from config.base_settings import *  # noqa: F403
from config.environment import (
    build_channel_layers,
    build_databases,
    env,
    read_encryption_keys,
    read_identity_providers,
    read_secret,
)
from config.log_format import build_logging

SECRET_KEY = read_secret("SECRET_KEY")
# Fernet keys, newest first: the first encrypts, and all of them decrypt.
ENCRYPTION_KEYS = read_encryption_keys()
# The HMAC key of the digests by which encrypted text is looked up.
DIGEST_KEY = read_secret("DIGEST_KEY")

ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
CSRF_COOKIE_SECURE = True

DATABASES = build_databases(env.str("DATABASE_URL"))

REDIS_URL = env.str("REDIS_URL")
CHANNEL_LAYERS = build_channel_layers(REDIS_URL)
CELERY_BROKER_URL = REDIS_URL
RATE_LIMIT_STORAGE_URL = REDIS_URL
RATE_LIMIT_PER_ADDRESS = env.str("RATE_LIMIT_PER_ADDRESS", default="100 per 15 minutes")

STORAGES = {
    "default": {
        "BACKEND": env.str(
            "MEDIA_STORAGE_BACKEND", default="django.core.files.storage.FileSystemStorage"
        ),
        "OPTIONS": env.json("MEDIA_STORAGE_OPTIONS"),
    }
}

EMAIL_HOST = env.str("EMAIL_HOST")
EMAIL_PORT = env.int("EMAIL_PORT", default=587)
EMAIL_HOST_USER = env.str("EMAIL_HOST_USER", default="")
EMAIL_HOST_PASSWORD = env.str("EMAIL_HOST_PASSWORD", default="")
EMAIL_USE_TLS = env.bool("EMAIL_USE_TLS", default=True)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

IDENTITY_PROVIDERS = read_identity_providers()
# The class that fetches and caches a provider's signing keys.
IDENTITY_KEY_CLIENT = "jwt.PyJWKClient"

# The dotted path of a PushGateway class. Without one, no push is sent.
PUSH_GATEWAY = env.str("PUSH_GATEWAY", default="")

LOGGING = build_logging(formatter_class="config.log_format.RedactingFormatter")
