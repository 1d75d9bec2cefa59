"""Production settings with in-memory backends and fakes."""

from dev.environment import load_environment

load_environment()

from config.settings import *

PUBLIC_URL = "http://testserver"
PHOTO_BASE_URL = f"{PUBLIC_URL}/media"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
# Concurrency tests queue 30 requests for the pool's connections.
DATABASES["default"]["OPTIONS"]["pool"]["timeout"] = 30

CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
STORAGES["default"] = {"BACKEND": "django.core.files.storage.InMemoryStorage"}

# A model address in .env must not receive the tests' requests.
CHAT_BASE_URL = TRANSCRIPTION_BASE_URL = ""
