from django.urls import path

from evenkeel.privacy import archive_views, views
from evenkeel.privacy.selectors import ArchiveSection

urlpatterns = [
    path("couples/leave", views.LeaveView.as_view()),
    path("me/export", views.ExportView.as_view()),
    path("me/delete", views.DeleteAccountView.as_view()),
    path("archives", archive_views.ArchivesView.as_view()),
    path("archives/<uuid:pk>", archive_views.ArchiveView.as_view()),
    path("archives/<uuid:pk>/moments", archive_views.ArchivedMomentsView.as_view()),
    path("archives/<uuid:pk>/gratitude", archive_views.ArchivedGratitudeView.as_view()),
    path("archives/<uuid:pk>/thank-yous", archive_views.ArchivedThankYousView.as_view()),
    path("archives/<uuid:pk>/stories", archive_views.ArchivedStoriesView.as_view()),
    path(
        "archives/<uuid:pk>/moments/<uuid:record>/photo", archive_views.ArchivedImageView.as_view()
    ),
    path(
        "archives/<uuid:pk>/stories/<uuid:record>/image",
        archive_views.ArchivedImageView.as_view(section=ArchiveSection.STORIES, field_name="image"),
    ),
]
