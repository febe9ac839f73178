"""Development settings: public secrets, plain HTTP, and PostgreSQL as the only service."""

from config import base_settings
from config.base_settings import *  # noqa: F403
from config.environment import build_channel_layers, build_databases, env
from config.log_format import build_logging
from dev.identity_issuer import LOCAL_PROVIDERS

SECRET_KEY = "development-only"
ENCRYPTION_KEYS = ["ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE="]
DIGEST_KEY = "development-only"

INSTALLED_APPS = [*base_settings.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *base_settings.MIDDLEWARE]
ROOT_URLCONF = "dev.urls"
# A phone uses this computer's network address, and the preview has its own origin.
ALLOWED_HOSTS = ["*"]
CORS_ALLOW_ALL_ORIGINS = True

DATABASES = build_databases(env.str("DATABASE_URL", default="postgres:///evenkeel"))

REDIS_URL = env.str("REDIS_URL", default="")
IN_MEMORY_CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CHANNEL_LAYERS = build_channel_layers(REDIS_URL) if REDIS_URL else IN_MEMORY_CHANNEL_LAYERS
CELERY_BROKER_URL = REDIS_URL or "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = not REDIS_URL
RATE_LIMIT_STORAGE_URL = REDIS_URL or "memory://"
# End-to-end tests sign up hundreds of users from one address.
RATE_LIMIT_PER_ADDRESS = "100000 per 15 minutes"

MEDIA_ROOT = base_settings.BASE_DIR / "var" / "media"
EMAIL_BACKEND = "dev.mailbox.RecordingEmailBackend"
DEFAULT_FROM_EMAIL = "Evenkeel <hello@example.com>"
PUSH_GATEWAY = "dev.fake_push.FakePushGateway"
IDENTITY_PROVIDERS = LOCAL_PROVIDERS
IDENTITY_KEY_CLIENT = "dev.identity_issuer.LocalKeyClient"

LOGGING = build_logging(formatter_class="logging.Formatter")
