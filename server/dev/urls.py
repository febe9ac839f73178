from django.urls import path

from config import urls
from dev.views import DemoCouplesView

urlpatterns = [*urls.urlpatterns, path("api/v1/dev/demo-couples", DemoCouplesView.as_view())]

handler404 = urls.handler404
