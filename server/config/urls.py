from django.conf import settings
from django.urls import URLPattern, URLResolver, include, path

from evenkeel.couples.invite_page import render_invite_page

urlpatterns: list[URLPattern | URLResolver] = [
    *(path("api/v1/", include(f"{app}.urls")) for app in settings.EVENKEEL_APPS),
    path("join/<str:code>", render_invite_page, name="invite-page"),
]

handler404 = "evenkeel.core.errors.render_unknown_route"
