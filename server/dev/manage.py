"""Django's command line with the development settings: `python -m dev.manage`."""

import os

from django.core.management import execute_from_command_line

if __name__ == "__main__":
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    execute_from_command_line()
