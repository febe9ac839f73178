"""The settings that production, development and tests share. They hold no secret or address."""

from pathlib import Path

from config.environment import read_ai_endpoints

BASE_DIR = Path(__file__).resolve().parent.parent

# Each of these has a urls.py, which config.urls includes under /api/v1.
EVENKEEL_APPS = [
    "evenkeel.core",
    "evenkeel.accounts",
    "evenkeel.couples",
    "evenkeel.push",
    "evenkeel.unread_items",
    "evenkeel.entries",
    "evenkeel.transcriptions",
    "evenkeel.balance",
    "evenkeel.help_requests",
    "evenkeel.feelings",
    "evenkeel.thank_yous",
    "evenkeel.pacts",
    "evenkeel.todos",
    "evenkeel.gratitude",
    "evenkeel.moments",
    "evenkeel.questions",
    "evenkeel.surprise_cards",
    "evenkeel.stories",
    "evenkeel.date_ideas",
    "evenkeel.privacy",
]
INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "rest_framework",
    "drf_spectacular",
    *EVENKEEL_APPS,
]
MIDDLEWARE = ["django.middleware.security.SecurityMiddleware"]
# Under ASGI each middleware costs thread switches, and these two have nothing to do: the one HTML
# page forbids framing itself (W002), and no route reads a cookie (W003, CSRF).
SILENCED_SYSTEM_CHECKS = ["security.W002", "security.W003"]
ROOT_URLCONF = "config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["evenkeel.accounts.hashers.BoundedArgon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

# Above the largest upload, so that no unencrypted photo or recording reaches a temporary file.
FILE_UPLOAD_MAX_MEMORY_SIZE = 21 * 1024 * 1024

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["evenkeel.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["evenkeel.core.camel_case.BoundedJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["evenkeel.core.camel_case.CamelCaseRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "evenkeel.core.negotiation.IgnoreAcceptNegotiation",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "drf_standardized_errors.handler.exception_handler",
    # An error may quote input that has a lone surrogate, which UTF-8 cannot encode.
    "UNICODE_JSON": False,
}
DRF_STANDARDIZED_ERRORS = {
    "EXCEPTION_HANDLER_CLASS": "evenkeel.core.errors.ErrorHandler",
    "EXCEPTION_FORMATTER_CLASS": "evenkeel.core.errors.ErrorFormatter",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Evenkeel API",
    "VERSION": "1.0.0",
    "OAS_VERSION": "3.1.0",
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "GET_LIB_DOC_EXCLUDES": "evenkeel.core.openapi.list_undocumented_base_classes",
    # Enums stay inline, so that features can reuse field names such as `status`.
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "evenkeel.core.openapi.apply_api_conventions",
    ],
}

CELERY_TASK_IGNORE_RESULT = True
# A request must not wait for a broker that is down; beat picks the stored work up later.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": 0.25,
    "socket_timeout": 0.25,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

AI_ENDPOINTS = read_ai_endpoints()
