"""Runs Celery beat with the development settings."""

import os

if __name__ == "__main__":
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"

    from django.conf import settings

    from config.celery import celery_app

    schedule_path = settings.BASE_DIR / "var" / "beat-schedule"
    schedule_path.parent.mkdir(exist_ok=True)
    # Without Redis, tasks are eager and run inside beat. With Redis, they need a worker.
    command = ["worker", "--beat", "--concurrency=1"] if settings.REDIS_URL else ["beat"]
    celery_app.start([*command, f"--schedule={schedule_path}", "--loglevel=WARNING"])
