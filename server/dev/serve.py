"""Runs the web process with the development settings."""

import argparse
import os

import uvicorn

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--reload", action="store_true", help="restart when a source file changes")
    arguments = parser.parse_args()

    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    uvicorn.run(
        "config.asgi:application",
        host=arguments.host,
        port=arguments.port,
        reload=arguments.reload,
        reload_dirs=["config", "dev", "evenkeel"] if arguments.reload else None,
        lifespan="off",
    )
