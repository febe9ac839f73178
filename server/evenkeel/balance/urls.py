from django.urls import path

from evenkeel.balance import views

urlpatterns = [path("balance", views.BalanceView.as_view())]
