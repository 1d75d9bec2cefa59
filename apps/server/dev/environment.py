"""Loads the repository's .env and gives each required variable a development default."""

import os
from pathlib import Path

import environ

REPOSITORY_ROOT = Path(__file__).resolve().parents[3]
DATA_DIRECTORY = REPOSITORY_ROOT / ".data"

DEFAULTS = {
    "SECRET_KEY": "development-only-secret-key-for-qiaolin",
    "ALLOWED_HOSTS": "*",
    "PUBLIC_URL": "http://localhost:8000",
    "DATABASE_URL": "postgresql:///qiaolin",
    "REDIS_URL": "",
    "EMAIL_URL": "consolemail://",
    "DEFAULT_FROM_EMAIL": "Qiaolin <no-reply@example.com>",
    "SUPPORT_EMAIL": "support@example.com",
    "MEDIA_ROOT": str(DATA_DIRECTORY / "media"),
    "TRUSTED_PROXY_COUNT": "0",
}


def load_environment() -> None:
    environ.Env.read_env(REPOSITORY_ROOT / ".env")
    for name, value in DEFAULTS.items():
        os.environ.setdefault(name, value)
