"""Writes openapi.json, from which the app's client is generated."""

import json
from pathlib import Path

from dev.settings import create_dev_settings
from esen.gateways.container import create_gateways
from esen.main import create_app

settings = create_dev_settings()
document = create_app(settings, create_gateways(settings)).openapi()
output_path = Path(__file__).parent.parent / "openapi.json"
output_path.write_text(json.dumps(document, indent=2, ensure_ascii=False) + "\n", encoding="utf-8")
