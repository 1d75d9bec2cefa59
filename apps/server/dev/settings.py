"""Production settings with in-process stand-ins. PostgreSQL is the only service needed."""

from dev.environment import load_environment

load_environment()

from config.settings import *

DEBUG = True
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = [
    "corsheaders.middleware.CorsMiddleware",
    *MIDDLEWARE,
    "dev.middleware.RequestOriginMiddleware",
]

# Only the browser preview needs CORS.
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]
CORS_EXPOSE_HEADERS = ["retry-after"]

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "dev.channel_layer.ThreadSafeChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True

APPLE_VERIFIER_BACKEND = GOOGLE_VERIFIER_BACKEND = "dev.identity_verifier.TestLoginVerifier"
if not CHAT_BASE_URL:
    ASSISTANT_MODEL_BACKEND = "dev.keyword_assistant.model.KeywordAssistantModel"
    TRANSLATOR_BACKEND = "dev.translation.PhraseTableTranslator"
if not TRANSCRIPTION_BASE_URL:
    TRANSCRIBER_BACKEND = "dev.translation.SampleTranscriber"
