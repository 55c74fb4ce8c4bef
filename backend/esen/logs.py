import logging
import sys

import structlog


def configure_json_logging() -> None:
    """Writes one JSON object a line to standard output, with the current request's id."""
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[
                structlog.contextvars.merge_contextvars,
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.processors.TimeStamper(fmt="iso"),
                structlog.processors.format_exc_info,
            ],
            processor=structlog.processors.JSONRenderer(),
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    for logger_name in ("esen", "uvicorn.error"):
        logging.getLogger(logger_name).setLevel(logging.INFO)
