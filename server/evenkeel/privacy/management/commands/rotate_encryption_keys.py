from typing import Any

from cryptography.fernet import InvalidToken
from django.apps import apps
from django.core.management.base import BaseCommand, CommandError

from evenkeel.privacy.key_rotation import rotate_files, rotate_values
from evenkeel.privacy.rows import list_encrypted_fields, list_file_fields


class Command(BaseCommand):
    help = "Re-encrypts every stored value and file with the first of ENCRYPTION_KEYS."

    def handle(self, *args: Any, **options: Any) -> None:
        total_count = 0
        for model in apps.get_models():
            steps = [(rotate_values, name) for name in list_encrypted_fields(model)]
            steps += [(rotate_files, name) for name in list_file_fields(model)]
            for rotate_field, field_name in steps:
                label = f"{model._meta.label}.{field_name}"
                try:
                    rotated_count = rotate_field(model=model, field_name=field_name)
                except InvalidToken as error:
                    raise CommandError(f"No key in ENCRYPTION_KEYS decrypts {label}.") from error
                self.stdout.write(f"{label}: {rotated_count}")
                total_count += rotated_count
        self.stdout.write(f"Re-encrypted {total_count} values and files.")
