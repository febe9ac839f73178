from django.urls import path

from evenkeel.unread_items import views

urlpatterns = [
    path("unread-items", views.UnreadItemsView.as_view()),
    path("unread-items/mark-seen", views.MarkSeenView.as_view()),
]
