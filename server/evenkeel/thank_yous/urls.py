from django.urls import path

from evenkeel.thank_yous import views

urlpatterns = [
    path("thank-yous", views.ThankYousView.as_view()),
    path("thank-yous/<uuid:pk>", views.ThankYouView.as_view()),
    path("thanked-entries", views.ThankedEntriesView.as_view()),
]
