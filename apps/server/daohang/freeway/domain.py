from daohang.domain import Domain
from daohang.freeway.camera_importer import SPEED_CAMERA_SOURCE
from daohang.freeway.importer import FREEWAY_SOURCE
from daohang.freeway.index import build_freeway_index, build_speed_camera_list
from daohang.freeway.router import router

# Speed cameras are positioned on the stored segments, so they are imported second.
FREEWAY_DOMAIN = Domain(
    router,
    sources=[FREEWAY_SOURCE, SPEED_CAMERA_SOURCE],
    index_builders=[build_freeway_index, build_speed_camera_list],
)
