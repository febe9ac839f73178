from importlib import import_module

from django.conf import settings
from django.urls import URLPattern, URLResolver, include, path

from evenkeel.couples.invite_page import render_invite_page

# One flat list resolves faster than an `include` per app, each of which raises when it misses.
api_patterns = [
    pattern
    for app in settings.EVENKEEL_APPS
    for pattern in import_module(f"{app}.urls").urlpatterns
]
urlpatterns: list[URLPattern | URLResolver] = [
    path("api/v1/", include(api_patterns)),
    path("join/<str:code>", render_invite_page, name="invite-page"),
]

handler404 = "evenkeel.core.errors.render_unknown_route"
