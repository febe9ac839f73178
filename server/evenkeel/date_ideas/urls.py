from django.urls import path

from evenkeel.date_ideas import views

urlpatterns = [
    path("date-ideas", views.LatestIdeasView.as_view()),
    path("date-ideas/generate", views.GenerateIdeasView.as_view()),
    path("date-ideas/saved", views.SavedIdeasView.as_view()),
    path("date-ideas/<uuid:pk>", views.DateIdeaView.as_view()),
]
