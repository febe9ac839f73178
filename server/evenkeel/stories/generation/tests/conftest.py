from evenkeel.ai.tests.model_server import model_server

__all__ = ["model_server"]
