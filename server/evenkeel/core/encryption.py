"""Encryption at rest, and the keyed digest by which encrypted text is looked up."""

import hmac
from functools import cache

from cryptography.fernet import Fernet, InvalidToken, MultiFernet
from django.conf import settings


def encrypt_bytes(plaintext: bytes) -> bytes:
    """Encrypt with the first of ENCRYPTION_KEYS."""
    return _build_cipher(*settings.ENCRYPTION_KEYS).encrypt(plaintext)


def decrypt_bytes(ciphertext: bytes | str) -> bytes:
    """Decrypt with any of ENCRYPTION_KEYS; raises `InvalidToken` when none fits."""
    return _build_cipher(*settings.ENCRYPTION_KEYS).decrypt(ciphertext)


def reencrypt_bytes(ciphertext: bytes | str) -> bytes | None:
    """Return `ciphertext` under the first of ENCRYPTION_KEYS, or None if it already is."""
    try:
        _build_cipher(settings.ENCRYPTION_KEYS[0]).decrypt(ciphertext)
    except InvalidToken:
        return _build_cipher(*settings.ENCRYPTION_KEYS).rotate(ciphertext)
    return None


def compute_digest(text: str) -> str:
    return hmac.new(settings.DIGEST_KEY.encode(), text.encode(), "sha256").hexdigest()


@cache
def _build_cipher(*keys: str) -> MultiFernet:
    return MultiFernet([Fernet(key) for key in keys])
