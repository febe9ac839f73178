from django.urls import path

from evenkeel.surprise_cards import views

urlpatterns = [
    path("surprise-cards", views.SurpriseCardsView.as_view()),
    path("surprise-cards/<uuid:pk>", views.SurpriseCardView.as_view()),
    path("surprise-cards/<uuid:pk>/reveal", views.RevealVoteView.as_view()),
]
