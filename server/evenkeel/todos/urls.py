from django.urls import path

from evenkeel.todos import views

urlpatterns = [
    path("todos", views.TodosView.as_view()),
    path("todos/<uuid:pk>", views.TodoView.as_view()),
]
