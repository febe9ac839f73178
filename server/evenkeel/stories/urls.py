from django.urls import path

from evenkeel.stories import views

urlpatterns = [
    path("stories", views.StoriesView.as_view()),
    path("stories/<uuid:pk>", views.StoryView.as_view()),
    path("stories/<uuid:pk>/visibility", views.VisibilityView.as_view()),
    path("stories/<uuid:pk>/retry", views.RetryView.as_view()),
    path("stories/<uuid:pk>/image", views.StoryImageView.as_view()),
    path("stories/<uuid:pk>/thumbnail", views.StoryImageView.as_view(field_name="thumbnail")),
    path("stories/<uuid:pk>/share-image", views.StoryImageView.as_view(field_name="share_image")),
]
