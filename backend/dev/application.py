from dataclasses import replace
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.staticfiles import StaticFiles

from dev import routes
from dev.fakes import CapturingMailer, FakePushGateway
from esen.config import Settings
from esen.gateways.container import Gateways, create_gateways
from esen.main import create_app


def create_dev_gateways(settings: Settings) -> Gateways:
    gateways = create_gateways(settings)
    return replace(gateways, mailer=CapturingMailer(), push=FakePushGateway(gateways.push))


def create_dev_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = create_app(settings, gateways)
    app.include_router(routes.router)
    app.mount("/dev/videos", StaticFiles(directory=Path(__file__).parent / "videos"))
    # The browser preview is served from another origin.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app
