"""Keeps the cyclic garbage collector away from the dataset's millions of long-lived objects."""

import gc
from collections.abc import Iterator
from contextlib import contextmanager


@contextmanager
def build_long_lived_objects() -> Iterator[None]:
    """Pause collection while the block runs, and exempt the surviving objects from later ones.

    A full collection blocks every thread for as long as it takes to visit each object. The one on
    exit frees the data that the block replaced; if a request still holds it, the next exit does.
    """
    gc.disable()
    try:
        yield
    finally:
        gc.unfreeze()
        gc.collect()
        gc.freeze()
        gc.enable()
