from sqlalchemy.orm import Mapped, mapped_column

from daohang.importing.models import ImportedRow


class BikeStationRow(ImportedRow, kw_only=True):
    __tablename__ = "bike_stations"

    id: Mapped[str] = mapped_column(primary_key=True)
    city: Mapped[str]
    name_zh: Mapped[str]
    name_en: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    is_moovo: Mapped[bool]
