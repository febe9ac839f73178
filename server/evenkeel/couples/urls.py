from django.urls import path

from evenkeel.couples import calendar_views, views

urlpatterns = [
    path("couples", views.CouplesView.as_view()),
    path("couples/invites/<str:code>", views.InviteView.as_view()),
    path("couples/join", views.JoinView.as_view()),
    path("couples/current", views.CurrentCoupleView.as_view()),
    path("timezones", calendar_views.TimezonesView.as_view()),
    path("calendar", calendar_views.CalendarView.as_view()),
]
