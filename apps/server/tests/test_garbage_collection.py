import gc
import weakref

import pytest

from daohang.garbage_collection import build_long_lived_objects


class Cycle:
    def __init__(self):
        self.reference = self


def test_replaced_data_is_freed():
    with build_long_lived_objects():
        data = Cycle()
    old_reference = weakref.ref(data)

    with build_long_lived_objects():
        data = Cycle()

    assert old_reference() is None


def test_collection_resumes_after_an_error():
    with pytest.raises(ValueError, match="failed"), build_long_lived_objects():
        raise ValueError("failed")

    assert gc.isenabled()
