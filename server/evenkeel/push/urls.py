from django.urls import path

from evenkeel.push import views

urlpatterns = [path("me/push-token", views.PushTokenView.as_view())]
