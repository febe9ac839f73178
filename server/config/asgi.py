"""The web process: `uvicorn config.asgi:application`."""

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

http_application = get_asgi_application()

# These imports need Django to be set up.
from evenkeel.accounts.consumers import websocket_application  # noqa: E402
from evenkeel.ai.engines import load_engines  # noqa: E402
from evenkeel.date_ideas.recommendation import load_recommender  # noqa: E402

load_engines()
load_recommender()

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
