from unittest.mock import Mock

from django.http import HttpResponse
from django.urls import path

from evenkeel.core.after_response import run_after_response


def record_steps(request):
    request.steps = []
    run_after_response(lambda: request.steps.append("deferred call"))
    request.steps.append("view")
    return HttpResponse()


urlpatterns = [path("steps", record_steps)]


def test_call_in_a_request_runs_after_the_view(client, settings):
    settings.ROOT_URLCONF = __name__
    assert client.get("/steps").wsgi_request.steps == ["view", "deferred call"]


def test_call_outside_a_request_runs_at_once():
    call = Mock()
    run_after_response(call)
    call.assert_called_once()
