from django.urls import path

from evenkeel.help_requests import views

urlpatterns = [
    path("help-requests", views.HelpRequestsView.as_view()),
    *(
        path(
            f"help-requests/<uuid:pk>/{name}", views.HelpRequestActionView.as_view(action_name=name)
        )
        for name in views.SERVICE_BY_ACTION
    ),
    path("help-request-suggestions", views.RequestSuggestionsView.as_view()),
    path("help-request-previews", views.RequestPreviewsView.as_view()),
]
