"""The web process: `uvicorn config.asgi:application`."""

import gc
from importlib import import_module

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

from evenkeel.core.admission import AdmissionQueue

http_application = AdmissionQueue(get_asgi_application(), slot_count=2, slot_timeout_seconds=0.025)

# These imports need Django to be set up.
from evenkeel.accounts.consumers import websocket_application  # noqa: E402
from evenkeel.ai.engines import load_engines  # noqa: E402
from evenkeel.date_ideas.recommendation import load_recommender  # noqa: E402

import_module(settings.ROOT_URLCONF)  # Django would leave this to the first request.
load_engines()
load_recommender()
# Each full garbage collection would otherwise pause every request to scan the engines' objects.
gc.freeze()
# The default of 700 allocations would start a collection several times per request.
gc.set_threshold(10_000)

application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
