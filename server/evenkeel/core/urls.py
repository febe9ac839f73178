from django.urls import path

from evenkeel.core.health import HealthView

urlpatterns = [path("health", HealthView.as_view())]
