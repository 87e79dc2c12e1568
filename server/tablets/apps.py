from importlib import import_module

from django.apps import AppConfig


class TabletsConfig(AppConfig):
    name = "tablets"

    def ready(self) -> None:
        import_module("tablets.signals")
