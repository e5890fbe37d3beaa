from django.urls import path

from oriste.accounts.views.account import AccountView, OnboardingView
from oriste.accounts.views.session import DeviceViewSet, SignInCodeView, SignOutView, VerificationView
from oriste.accounts.views.subscription import OrderView, SubscriptionView
from oriste.core.views import create_router

router = create_router()
router.register("devices", DeviceViewSet)

urlpatterns = [
    path("auth/code", SignInCodeView.as_view()),
    path("auth/verify", VerificationView.as_view()),
    path("auth/sign-out", SignOutView.as_view()),
    path("account", AccountView.as_view()),
    path("account/onboarding", OnboardingView.as_view()),
    path("subscription", SubscriptionView.as_view()),
    path("subscription/orders", OrderView.as_view()),
    *router.urls,
]
