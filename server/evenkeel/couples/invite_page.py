from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.clickjacking import xframe_options_deny
from django.views.decorators.http import require_safe

from evenkeel.couples.invite_codes import parse_invite_code


@require_safe
@xframe_options_deny
def render_invite_page(request: HttpRequest, code: str) -> HttpResponse:
    """Show the link's code. The page reads no data, so it reveals nothing about the invite."""
    invite_code = parse_invite_code(code)
    status = 200 if invite_code else 404
    response = render(request, "couples/invite.html", {"code": invite_code}, status=status)
    response["Content-Security-Policy"] = "default-src 'none'; style-src 'unsafe-inline'"
    return response
