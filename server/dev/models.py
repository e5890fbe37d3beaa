from django.db import models
from django.utils import timezone


class SentItem(models.Model):
    """An e-mail, SMS or push that a stand-in provider received. It is a table because workers write it too."""

    channel = models.CharField(max_length=10)
    content = models.JSONField()
    created_at = models.DateTimeField(default=timezone.now)


class Switch(models.Model):
    """While this row exists, the stand-in that reads it fails for `scope`, or for everyone if `scope` is empty."""

    name = models.CharField(max_length=50)
    scope = models.CharField(max_length=254, blank=True)
