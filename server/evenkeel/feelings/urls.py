from django.urls import path

from evenkeel.feelings import views

urlpatterns = [
    path("feelings", views.FeelingsView.as_view()),
    path("feelings/<uuid:pk>", views.FeelingView.as_view()),
    path("feelings/<uuid:pk>/reply", views.FeelingReplyView.as_view()),
]
