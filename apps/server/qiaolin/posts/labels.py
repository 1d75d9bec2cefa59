"""Display names of a post's choices. They match the app's `locales/*/posts.ts`."""

from typing import NamedTuple

from qiaolin.posts.choices import (
    Category,
    Condition,
    Employment,
    ItemCategory,
    JobType,
    ListingType,
    PriceUnit,
    RentalType,
)


class Label(NamedTuple):
    zh: str
    en: str
    es: str

    def get_text(self, language: str) -> str:
        return {"zh": self.zh, "en": self.en, "es": self.es}[language]


OTHER_LABEL = Label("其他", "Other", "Otros")
LODGING_LABEL = Label("包住", "Lodging included", "Con alojamiento")
NEGOTIABLE_LABEL = Label("面议", "Negotiable", "A convenir")
FREE_LABEL = Label("免费", "Free", "Gratis")
STUDIO_LABEL = Label("开间", "Studio", "Estudio")

CATEGORY_LABELS: dict[str, Label] = {
    Category.JOB: Label("招工", "Jobs", "Empleo"),
    Category.RENTAL: Label("租房", "Rentals", "Alquiler"),
    Category.ITEM: Label("二手", "Second-hand", "Segunda mano"),
    Category.HELP: Label("互助", "Help", "Ayuda"),
}

# By category, then by listing type. A help post has no entry.
LISTING_TYPE_LABELS: dict[str, dict[str, Label]] = {
    Category.JOB: {
        ListingType.OFFER: Label("招聘", "Hiring", "Se contrata"),
        ListingType.REQUEST: Label("求职", "Seeking work", "Busco trabajo"),
    },
    Category.RENTAL: {
        ListingType.OFFER: Label("出租", "For rent", "Se alquila"),
        ListingType.REQUEST: Label("求租", "Seeking a home", "Busco vivienda"),
    },
    Category.ITEM: {
        ListingType.OFFER: Label("出售", "For sale", "Se vende"),
        ListingType.REQUEST: Label("求购", "Wanted", "Compro"),
    },
}

# By `Post.subtype`: a job type, a rental type or an item category.
SUBTYPE_LABELS: dict[str, Label] = {
    JobType.RESTAURANT: Label("餐馆", "Restaurant", "Restaurante"),
    JobType.WAREHOUSE: Label("仓库", "Warehouse", "Almacén"),
    JobType.CLEANING: Label("清洁", "Cleaning", "Limpieza"),
    JobType.RENOVATION: Label("装修", "Renovation", "Reformas"),
    JobType.NANNY: Label("保姆", "Nanny", "Niñera"),
    JobType.RETAIL: Label("商店", "Shop", "Tienda"),
    JobType.BEAUTY: Label("美容", "Beauty", "Belleza"),
    JobType.DRIVER: Label("司机", "Driver", "Conductor"),
    RentalType.WHOLE: Label("整租", "Whole unit", "Vivienda entera"),
    RentalType.SHARED: Label("合租", "Shared", "Compartido"),
    RentalType.SHORT_TERM: Label("短租", "Short stay", "Temporal"),
    ItemCategory.FURNITURE: Label("家具", "Furniture", "Muebles"),
    ItemCategory.ELECTRONICS: Label("电器", "Electronics", "Electrónica"),
    ItemCategory.BABY: Label("母婴", "Baby", "Bebé"),
    ItemCategory.CLOTHING: Label("服装", "Clothing", "Ropa"),
    ItemCategory.VEHICLE: Label("车辆", "Vehicles", "Vehículos"),
    # JobType.OTHER has the same value.
    ItemCategory.OTHER: OTHER_LABEL,
}

EMPLOYMENT_LABELS: dict[str, Label] = {
    Employment.FULL_TIME: Label("全职", "Full time", "Jornada completa"),
    Employment.PART_TIME: Label("兼职", "Part time", "Media jornada"),
}

CONDITION_LABELS: dict[str, Label] = {
    Condition.NEW: Label("全新", "New", "Nuevo"),
    Condition.LIKE_NEW: Label("几乎全新", "Like new", "Como nuevo"),
    Condition.USED: Label("有使用痕迹", "Used", "Usado"),
}

# By pay unit or rent unit. The suffix follows an amount.
UNIT_SUFFIX_LABELS: dict[str, Label] = {
    PriceUnit.HOUR: Label("/小时", "/hour", "/hora"),
    PriceUnit.DAY: Label("/天", "/day", "/día"),
    PriceUnit.NIGHT: Label("/晚", "/night", "/noche"),
    PriceUnit.WEEK: Label("/周", "/week", "/semana"),
    PriceUnit.MONTH: Label("/月", "/month", "/mes"),
}


def build_bedrooms_label(bedroom_count: int) -> Label:
    if bedroom_count == 0:
        return STUDIO_LABEL
    return Label(f"{bedroom_count} 房", f"{bedroom_count} bed", f"{bedroom_count} hab.")
