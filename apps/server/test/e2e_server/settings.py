"""The server that Playwright drives: dev stand-ins, its own database, and fixture routes."""

import os

from dev.environment import DATA_DIRECTORY
from dev.settings import *

_instance_name = f"e2e_{os.environ['E2E_API_PORT']}"

DATABASES["default"]["NAME"] += f"_{_instance_name}"
MEDIA_ROOT = str(DATA_DIRECTORY / _instance_name)
EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"
ROOT_URLCONF = "test.e2e_server.urls"
