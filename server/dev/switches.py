from dev.models import Switch


def is_switch_on(name: str, *scopes: str) -> bool:
    return Switch.objects.filter(name=name, scope__in=["", *scopes]).exists()


def set_switch(name: str, scope: str = "", on: bool = True) -> None:
    Switch.objects.filter(name=name, scope=scope).delete()
    if on:
        Switch.objects.create(name=name, scope=scope)
