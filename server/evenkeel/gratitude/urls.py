from django.urls import path

from evenkeel.gratitude import views

urlpatterns = [
    path("gratitude", views.GratitudeListView.as_view()),
    path("gratitude/<uuid:pk>", views.GratitudeView.as_view()),
]
