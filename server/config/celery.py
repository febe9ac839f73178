"""The Celery application of the worker and beat: `celery -A config worker`."""

import os

from celery import Celery

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

celery_app = Celery("evenkeel")
celery_app.config_from_object("django.conf:settings", namespace="CELERY")
celery_app.autodiscover_tasks()
# Requests run in threads, which do not inherit the importing thread's current application.
celery_app.set_default()
