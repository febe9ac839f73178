from django.urls import path

from evenkeel.pacts import views

urlpatterns = [
    path("pacts", views.PactsView.as_view()),
    path("pacts/<uuid:pk>", views.PactView.as_view()),
    path("pacts/<uuid:pk>/agree", views.AgreeView.as_view()),
    path("pacts/<uuid:pk>/decline", views.DeclineView.as_view()),
    path("pacts/<uuid:pk>/pause", views.PauseView.as_view()),
    path("pacts/<uuid:pk>/resume", views.ResumeView.as_view()),
    path("pacts/<uuid:pk>/skip", views.SkipView.as_view()),
    path("pacts/<uuid:pk>/take", views.TakeView.as_view()),
    path("pact-occurrences", views.OccurrencesView.as_view()),
    path("pact-completions", views.CompletionsView.as_view()),
]
