"""The web process: `uvicorn config.asgi:application`."""

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

http_application = get_asgi_application()

# These modules import models, so Django must be set up first.
from evenkeel.accounts.consumers import websocket_application  # noqa: E402

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
