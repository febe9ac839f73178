from django.urls import path

from evenkeel.accounts import password_views, platform_views, views

urlpatterns = [
    path("auth/signup", views.SignupView.as_view()),
    path("auth/login", views.LoginView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("auth/logout-others", views.LogoutOthersView.as_view()),
    path("auth/providers", platform_views.ProvidersView.as_view()),
    path("auth/nonce", platform_views.NonceView.as_view()),
    path("auth/platform", platform_views.PlatformSignInView.as_view()),
    path("auth/reset-code", password_views.ResetCodeView.as_view()),
    path("auth/reset-password", password_views.PasswordResetView.as_view()),
    path("me", views.MeView.as_view()),
    path("me/password", password_views.PasswordView.as_view()),
    path("me/providers", platform_views.OwnProvidersView.as_view()),
]
