from unittest.mock import Mock

import pytest
from django.db import transaction
from django.http import HttpResponse
from django.urls import path

from evenkeel.core.after_response import run_after_response

pytestmark = pytest.mark.django_db(transaction=True)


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


def test_call_in_a_transaction_that_rolls_back_never_runs():
    call = Mock()
    with transaction.atomic():
        run_after_response(call)
        transaction.set_rollback(True)
    call.assert_not_called()
