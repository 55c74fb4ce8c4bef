from typing import Annotated

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from esen.schemas.base import constrain_text
from esen.text import fold_text

PROVINCE_NAMES = """
Adana Adıyaman Afyonkarahisar Ağrı Aksaray Amasya Ankara Antalya Ardahan Artvin Aydın Balıkesir
Bartın Batman Bayburt Bilecik Bingöl Bitlis Bolu Burdur Bursa Çanakkale Çankırı Çorum Denizli
Diyarbakır Düzce Edirne Elazığ Erzincan Erzurum Eskişehir Gaziantep Giresun Gümüşhane Hakkâri
Hatay Iğdır Isparta İstanbul İzmir Kahramanmaraş Karabük Karaman Kars Kastamonu Kayseri Kırıkkale
Kırklareli Kırşehir Kilis Kocaeli Konya Kütahya Malatya Manisa Mardin Mersin Muğla Muş Nevşehir
Niğde Ordu Osmaniye Rize Sakarya Samsun Siirt Sinop Sivas Şanlıurfa Şırnak Tekirdağ Tokat Trabzon
Tunceli Uşak Van Yalova Yozgat Zonguldak
"""
PROVINCES_BY_FOLDED_NAME = {fold_text(name): name for name in PROVINCE_NAMES.split()}


def normalize_city(city: str) -> str:
    """Returns the official spelling of a province, and any other city unchanged."""
    return PROVINCES_BY_FOLDED_NAME.get(fold_text(city), city)


def normalize_province(city: str) -> str:
    if fold_text(city) not in PROVINCES_BY_FOLDED_NAME:
        raise PydanticCustomError("unknown_province", "city is not a province of Turkey")
    return normalize_city(city)


Province = Annotated[str, constrain_text(2, 80), AfterValidator(normalize_province)]
