"""Test settings: the production routes, with every service but PostgreSQL in memory."""

from dev.settings import *  # noqa: F403
from dev.settings import IN_MEMORY_CHANNEL_LAYERS

ROOT_URLCONF = "config.urls"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
STORAGES = {"default": {"BACKEND": "django.core.files.storage.InMemoryStorage"}}
CHANNEL_LAYERS = IN_MEMORY_CHANNEL_LAYERS
CELERY_BROKER_URL = "memory://localhost"
CELERY_TASK_ALWAYS_EAGER = True
RATE_LIMIT_STORAGE_URL = "memory://"
AI_ENDPOINTS = {}
