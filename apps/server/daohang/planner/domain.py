from sqlalchemy.orm import Session

from daohang.dataset import Dataset
from daohang.domain import Domain
from daohang.planner.paths import Router
from daohang.planner.router import router


def compile_kernel(_dataset: Dataset, _session: Session) -> None:
    """Run one empty search, so that no rider waits for numba."""
    Router(stop_count=1, blocks=[], transfers=[]).find_earliest_paths({0: 0}, {0: 0}, 0)


PLANNER_DOMAIN = Domain(router, index_builders=[compile_kernel])
