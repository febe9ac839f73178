from django.urls import path

from config import urls
from dev.account_views import IdTokensView, MailboxView
from dev.views import DemoCouplesView, StoryRunsView

urlpatterns = [
    *urls.urlpatterns,
    path("api/v1/dev/demo-couples", DemoCouplesView.as_view()),
    path("api/v1/dev/story-runs", StoryRunsView.as_view()),
    path("api/v1/dev/id-tokens", IdTokensView.as_view()),
    path("api/v1/dev/mailboxes/<str:email>", MailboxView.as_view()),
]

handler404 = urls.handler404
