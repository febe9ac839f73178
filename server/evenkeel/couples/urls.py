from django.urls import path

from evenkeel.couples import views

urlpatterns = [
    path("couples", views.CouplesView.as_view()),
    path("couples/invites/<str:code>", views.InviteView.as_view()),
    path("couples/join", views.JoinView.as_view()),
    path("couples/current", views.CurrentCoupleView.as_view()),
    path("timezones", views.TimezonesView.as_view()),
    path("calendar", views.CalendarView.as_view()),
]
