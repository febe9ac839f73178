from django.urls import path

from evenkeel.moments import views

urlpatterns = [
    path("moments", views.MomentsView.as_view()),
    path("moments/draw", views.DrawView.as_view()),
    path("moments/<uuid:pk>", views.MomentView.as_view()),
    path("moments/<uuid:pk>/photo", views.PhotoView.as_view()),
    path("moments/<uuid:pk>/thumbnail", views.ThumbnailView.as_view()),
]
