from datetime import timedelta

from celery import shared_task
from django.utils.timezone import now

from evenkeel.accounts.identity_tokens import NONCE_LIFETIME
from evenkeel.accounts.models import PasswordResetCode, UsedNonce
from evenkeel.accounts.passwords import CODE_COUNT_WINDOW, send_reset_code
from evenkeel.core.jobs import schedule_task


@shared_task(autoretry_for=(OSError,), retry_backoff=10, max_retries=4)
def deliver_reset_code(*, email: str) -> None:
    """Runs outside the request, whose duration would otherwise reveal that an account exists."""
    send_reset_code(email=email)


@shared_task
def delete_expired_secrets() -> None:
    PasswordResetCode.objects.filter(created_at__lt=now() - CODE_COUNT_WINDOW).delete()
    UsedNonce.objects.filter(used_at__lt=now() - NONCE_LIFETIME).delete()


schedule_task(delete_expired_secrets, every=timedelta(hours=1))
