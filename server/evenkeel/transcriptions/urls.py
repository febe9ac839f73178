from django.urls import path

from evenkeel.transcriptions import views

urlpatterns = [path("transcriptions", views.TranscriptionsView.as_view())]
