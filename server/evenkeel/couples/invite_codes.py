import re
import secrets
import unicodedata

# Without 0, O, 1, I and L, which look alike.
INVITE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
INVITE_CODE_LENGTH = 6


def generate_invite_code() -> str:
    return "".join(secrets.choice(INVITE_ALPHABET) for _ in range(INVITE_CODE_LENGTH))


def parse_invite_code(text: str) -> str | None:
    """Return the code in typed text or a pasted link, ignoring case, spaces and hyphens."""
    text = unicodedata.normalize("NFKC", text).upper()
    link = re.search(r"JOIN/([\w-]+)", text)
    code = re.sub(r"\W", "", link[1] if link else text)
    is_valid = len(code) == INVITE_CODE_LENGTH and set(code) <= set(INVITE_ALPHABET)
    return code if is_valid else None
