"""Production settings. docs/configuration.md describes every environment variable."""

from datetime import timedelta
from typing import Any

import django_stubs_ext
import environ
from botocore.config import Config as S3ClientConfig

django_stubs_ext.monkeypatch()

env = environ.Env()

# Core

SECRET_KEY: str = env.str("SECRET_KEY")
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
SUPPORT_EMAIL: str = env.str("SUPPORT_EMAIL", default="")

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "axes",
    "rest_framework",
    "drf_spectacular",
    "qiaolin.common",
    "qiaolin.cities",
    "qiaolin.accounts",
    "qiaolin.sign_in",
    "qiaolin.photos",
    "qiaolin.posts",
    "qiaolin.answers",
    "qiaolin.moderation",
    "qiaolin.profiles",
    "qiaolin.translation",
    "qiaolin.assistant",
    "qiaolin.public_pages",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "axes.middleware.AxesMiddleware",
]

ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    }
]

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {
            "class": "qiaolin.common.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"django": {"handlers": [], "level": "ERROR"}, "celery": {"level": "INFO"}},
}

# Security

TRUSTED_PROXY_COUNT: int = env.int("TRUSTED_PROXY_COUNT")
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None
SECURE_SSL_REDIRECT = SESSION_COOKIE_SECURE = CSRF_COOKIE_SECURE = PUBLIC_URL.startswith("https:")
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True

# Only the admin site signs in with a password. django-axes locks out repeated failures.
AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "django.contrib.auth.backends.ModelBackend",
]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_CLIENT_IP_CALLABLE = "qiaolin.common.rate_limits.get_client_address"
AXES_VERBOSE = False

# PostgreSQL and Redis

DATABASES: dict[str, dict[str, Any]] = {"default": env.db_url("DATABASE_URL")}
DATABASES["default"]["OPTIONS"] = {
    "connect_timeout": 3,
    "tcp_user_timeout": 5000,
    # Compiling a search, including the branch that it never runs, takes longer than running it.
    "options": "-c jit=off",
    # A short reconnect_timeout ends the pool's backoff, so service resumes right after an outage.
    "pool": {
        "min_size": 2,
        "max_size": env.int("DATABASE_POOL_SIZE", default=10),
        "timeout": 3,
        "reconnect_timeout": 3,
    },
    **DATABASES["default"].get("OPTIONS", {}),
}

REDIS_URL: str = env.str("REDIS_URL")
CACHES: dict[str, dict[str, Any]] = {
    "default": {
        # Django's own Redis backend opens a connection for each request under an ASGI server.
        "BACKEND": "django_redis.cache.RedisCache",
        "LOCATION": REDIS_URL,
        "OPTIONS": {"SOCKET_CONNECT_TIMEOUT": 1, "SOCKET_TIMEOUT": 1},
    }
}
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        # socket_timeout must exceed the layer's 5 s blocking read, or idle consumers disconnect.
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1, "socket_timeout": 15}]
        },
    }
}

# Celery

CELERY_BROKER_URL = REDIS_URL
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = {
    task_name: {"task": task_name, "schedule": interval}
    for task_name, interval in {
        "qiaolin.posts.tasks.close_expired_posts": timedelta(minutes=10),
        "qiaolin.photos.tasks.purge_unused_photos": timedelta(minutes=10),
        "qiaolin.sign_in.tasks.delete_expired_codes": timedelta(hours=1),
        "qiaolin.sign_in.tasks.retry_pending_revocations": timedelta(hours=1),
        "qiaolin.accounts.tasks.delete_expired_sessions": timedelta(hours=1),
        "qiaolin.common.tasks.delete_expired_quota_usage": timedelta(hours=1),
    }.items()
}

# E-mail

_email_config = env.email_url("EMAIL_URL")
EMAIL_BACKEND: str = _email_config["EMAIL_BACKEND"]
EMAIL_HOST = _email_config["EMAIL_HOST"]
EMAIL_PORT = _email_config["EMAIL_PORT"]
EMAIL_HOST_USER = _email_config["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _email_config["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _email_config.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _email_config.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 5
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")

# Files

STATIC_URL = "/static/"
# The few static files are served from their packages, so a deployment needs no collectstatic.
WHITENOISE_USE_FINDERS = True
STORAGES: dict[str, dict[str, Any]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "django.contrib.staticfiles.storage.StaticFilesStorage"},
}
if env.str("S3_BUCKET", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": env.str("S3_BUCKET"),
            "endpoint_url": env.str("S3_ENDPOINT_URL"),
            "access_key": env.str("S3_ACCESS_KEY_ID"),
            "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
            "region_name": env.str("S3_REGION", default="us-east-1"),
            "client_config": S3ClientConfig(
                connect_timeout=2, read_timeout=4, retries={"total_max_attempts": 2}
            ),
        },
    }
else:
    MEDIA_ROOT: str = env.str("MEDIA_ROOT")

# Photo URLs are unsigned, so that they stay valid in pages that the app has cached.
PHOTO_BASE_URL: str = env.str("PHOTO_BASE_URL", default=f"{PUBLIC_URL}/media").rstrip("/")

# API

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["qiaolin.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["qiaolin.accounts.permissions.IsSignedIn"],
    "DEFAULT_PARSER_CLASSES": ["drf_orjson_renderer.parsers.ORJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["drf_orjson_renderer.renderers.ORJSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "qiaolin.common.schema.ApiSchema",
    "EXCEPTION_HANDLER": "qiaolin.common.exception_handler.handle_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Qiaolin API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_SUFFIX": "",
    "ENUM_NAME_OVERRIDES": {
        "ErrorCode": "qiaolin.common.errors.ErrorCode",
        "UiLanguage": "qiaolin.common.languages.UiLanguage",
        "UserStatus": "qiaolin.accounts.models.UserStatus",
        "PostStatus": "qiaolin.posts.choices.PostStatus",
        "Category": "qiaolin.posts.choices.Category",
        "ScamWarning": "qiaolin.scam_detection.warnings.ScamWarning",
        "ReportReason": "qiaolin.posts.choices.ReportReason",
    },
}

# Apple and Google sign-in

APPLE_VERIFIER_BACKEND = "qiaolin.sign_in.apple.AppleVerifier"
GOOGLE_VERIFIER_BACKEND = "qiaolin.sign_in.google.GoogleVerifier"
APPLE_CLIENT_ID: str = env.str("APPLE_CLIENT_ID", default="")
APPLE_TEAM_ID: str = env.str("APPLE_TEAM_ID", default="")
APPLE_KEY_ID: str = env.str("APPLE_KEY_ID", default="")
APPLE_PRIVATE_KEY: str = env.str("APPLE_PRIVATE_KEY", default="", multiline=True)
GOOGLE_CLIENT_IDS: list[str] = env.list("GOOGLE_CLIENT_IDS", default=[])

# Models

ASSISTANT_MODEL_BACKEND = "qiaolin.assistant.chat_model.ChatAssistantModel"
TRANSLATOR_BACKEND = "qiaolin.translation.model_providers.ModelTranslator"
TRANSCRIBER_BACKEND = "qiaolin.translation.model_providers.ModelTranscriber"
# Empty offers every supported language.
TRANSLATION_LANGUAGES: list[str] = env.list("TRANSLATION_LANGUAGES", default=[])
CHAT_BASE_URL: str = env.str("CHAT_BASE_URL", default="")
CHAT_MODEL: str = env.str("CHAT_MODEL") if CHAT_BASE_URL else ""
CHAT_API_KEY: str = env.str("CHAT_API_KEY", default="")
CHAT_TIMEOUT_SECONDS: float = env.float("CHAT_TIMEOUT_SECONDS", default=9)
TRANSCRIPTION_BASE_URL: str = env.str("TRANSCRIPTION_BASE_URL", default="")
TRANSCRIPTION_MODEL: str = env.str("TRANSCRIPTION_MODEL") if TRANSCRIPTION_BASE_URL else ""
TRANSCRIPTION_API_KEY: str = env.str("TRANSCRIPTION_API_KEY", default="")
