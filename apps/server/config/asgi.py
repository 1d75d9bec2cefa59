import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
http_application = get_asgi_application()

from qiaolin.answers.routing import websocket_application  # noqa: E402 (needs loaded models)

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
