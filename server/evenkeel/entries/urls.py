from django.urls import path

from evenkeel.entries import views

urlpatterns = [
    path("entries", views.EntriesView.as_view()),
    path("entries/<uuid:pk>", views.EntryView.as_view()),
    path("entry-suggestions", views.SuggestionsView.as_view()),
    path("entry-repeats", views.RepeatsView.as_view()),
]
