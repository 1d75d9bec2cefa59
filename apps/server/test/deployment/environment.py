import os
import secrets
import subprocess
import sys

from dev.processes import SERVER_DIRECTORY

BUCKET = "qiaolin-photos"
S3_CREDENTIAL = "local-test-credential"


def build_environment(**overrides):
    """Return a complete production environment that inherits no development default."""
    return {
        "PATH": os.environ["PATH"],
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "127.0.0.1",
        "PUBLIC_URL": "https://api.example.com",
        "DATABASE_URL": "postgresql:///unused",
        "REDIS_URL": "redis://127.0.0.1",
        "EMAIL_URL": "smtp://127.0.0.1:25",
        "DEFAULT_FROM_EMAIL": "no-reply@example.com",
        "TRUSTED_PROXY_COUNT": "1",
        "S3_BUCKET": BUCKET,
        "S3_ENDPOINT_URL": "http://127.0.0.1",
        "S3_ACCESS_KEY_ID": S3_CREDENTIAL,
        "S3_SECRET_ACCESS_KEY": S3_CREDENTIAL,
        "AWS_EC2_METADATA_DISABLED": "true",
        **overrides,
    }


def run_management_command(environment, *arguments):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )
