from datetime import date

from django.urls import path, register_converter

from evenkeel.questions import views


class QuestionDateConverter:
    regex = "[0-9]{4}-[0-9]{2}-[0-9]{2}"

    def to_python(self, value: str) -> date:
        return date.fromisoformat(value)

    def to_url(self, value: date) -> str:
        return value.isoformat()


register_converter(QuestionDateConverter, "question_date")

urlpatterns = [
    path("questions", views.QuestionsView.as_view()),
    path("questions/<question_date:date>", views.QuestionView.as_view()),
    path("questions/<question_date:date>/answer", views.OwnAnswerView.as_view()),
    path("answers/<uuid:pk>/audio", views.AnswerAudioView.as_view()),
]
