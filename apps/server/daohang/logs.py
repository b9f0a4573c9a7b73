import logging
import sys

import structlog
from stamina.instrumentation import set_on_retry_hooks


def configure_logging() -> None:
    """Log key-value lines to standard error."""
    # A request that still fails after its retries is logged once, by its caller.
    set_on_retry_hooks([])
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            # The plain formatter omits local variables, which can hold secrets and coordinates.
            structlog.dev.ConsoleRenderer(
                colors=False, exception_formatter=structlog.dev.plain_traceback
            ),
        ],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.PrintLoggerFactory(sys.stderr),
    )
