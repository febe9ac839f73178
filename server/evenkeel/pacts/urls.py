from django.urls import path

from evenkeel.pacts import occurrence_views, views

urlpatterns = [
    path("pacts", views.PactsView.as_view()),
    path("pacts/<uuid:pk>", views.PactView.as_view()),
    path("pacts/<uuid:pk>/agree", views.AgreeView.as_view()),
    path("pacts/<uuid:pk>/decline", views.DeclineView.as_view()),
    path("pacts/<uuid:pk>/pause", views.PauseView.as_view()),
    path("pacts/<uuid:pk>/resume", views.ResumeView.as_view()),
    path("pacts/<uuid:pk>/skip", occurrence_views.SkipView.as_view()),
    path("pacts/<uuid:pk>/take", occurrence_views.TakeView.as_view()),
    path("pact-occurrences", occurrence_views.OccurrencesView.as_view()),
    path("pact-completions", occurrence_views.CompletionsView.as_view()),
]
