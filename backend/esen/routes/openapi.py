from typing import Any

from fastapi import FastAPI
from pydantic import TypeAdapter

from esen.schemas.events import ClientFrame, ServerEvent


class EsenApi(FastAPI):
    """Adds the WebSocket frames to the OpenAPI components, from which the app's types come."""

    def openapi(self) -> dict[str, Any]:
        document = super().openapi()
        schemas = document["components"]["schemas"]
        frame_types: dict[str, Any] = {"ServerEvent": ServerEvent, "ClientFrame": ClientFrame}
        for name, frame_type in frame_types.items():
            schema = TypeAdapter(frame_type).json_schema(
                mode="serialization", ref_template="#/components/schemas/{model}"
            )
            schemas |= schema.pop("$defs", {}) | schemas | {name: schema}
        return document
