from fastapi import APIRouter

from daohang.context import Context
from daohang.network.network import build_network
from daohang.network.schemas import Network

router = APIRouter()


@router.get("/network")
async def get_network(context: Context) -> Network:
    return context.dataset.get_index(build_network)
