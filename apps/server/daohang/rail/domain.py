from daohang.domain import Domain
from daohang.rail.afr_importer import AFR_SOURCE
from daohang.rail.router import router
from daohang.rail.thsr_importer import THSR_SOURCE
from daohang.rail.tra_importer import TRA_SOURCE

RAIL_DOMAIN = Domain(router, sources=[TRA_SOURCE, THSR_SOURCE, AFR_SOURCE])
