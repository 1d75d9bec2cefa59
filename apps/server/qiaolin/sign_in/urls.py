from django.urls import path

from qiaolin.sign_in import views

urlpatterns = [
    path("auth/code", views.CodeView.as_view()),
    path("auth/code/verify", views.CodeVerificationView.as_view()),
    path("auth/apple", views.AppleSignInView.as_view()),
    path("auth/google", views.GoogleSignInView.as_view()),
    path("auth/session", views.SessionView.as_view()),
]
