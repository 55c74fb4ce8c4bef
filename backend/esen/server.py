import gc

import uvicorn
from fastapi import FastAPI

MAX_SOCKET_FRAME_BYTES = 64 * 1024
SHUTDOWN_TIMEOUT_SECONDS = 20
# The default of 700 allocations starts several garbage collections in each list request.
GC_ALLOCATION_THRESHOLD = 50_000


def create_server(app: FastAPI, host: str, port: int) -> uvicorn.Server:
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        # uvicorn's access log contains query strings: search text, coordinates and signatures.
        access_log=False,
        log_config=None,
        forwarded_allow_ips=app.state.runtime.settings.trusted_proxies,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_SOCKET_FRAME_BYTES,
        # Halves the memory of an idle socket; frames are too small to gain from compression.
        ws_per_message_deflate=False,
    )
    return uvicorn.Server(config)
