"""The assistant's fixed sentences.

A model writes before the action runs, so it cannot know the outcome. Only a plain reply uses
the model's own text.
"""

from qiaolin.posts.choices import Category

SEARCH_RESULTS = {
    "zh": "找到了，这些是最新的：",
    "en": "Here’s the newest I found:",
    "es": "Esto es lo más reciente que encontré:",
}
NO_SEARCH_RESULTS = {
    "zh": "暂时没有符合的信息。可以换个区域或价格再问我，也可以放宽条件看看。",
    "en": "Nothing matches right now. Tell me another district or price, or browse more widely.",
    "es": "Por ahora no hay nada así. Dime otra zona u otro precio, o amplía la búsqueda.",
}
COMPLETE_DRAFT = {
    "zh": "草稿写好了，要改直接告诉我。",
    "en": "Here’s a draft. Anything to change?",
    "es": "Aquí tienes el borrador. ¿Cambio algo?",
}
INCOMPLETE_DRAFT = {
    "zh": "草稿还差一点。直接告诉我，或者到表单里补上。",
    "en": "Almost there. Tell me what’s missing, or add it in the form.",
    "es": "Ya casi está. Dime lo que falta o añádelo en el formulario.",
}
OWN_POSTS = {
    "zh": "这些是你正在展示的信息：",
    "en": "Here’s what you have up right now:",
    "es": "Esto es lo que tienes publicado:",
}
NO_OWN_POSTS = {
    "zh": "你现在没有正在展示的信息。想发什么，告诉我就行。",
    "en": "You have no active posts. Tell me what you’d like to post.",
    "es": "No tienes anuncios activos. Dime qué quieres publicar.",
}
CONFIRM_CLOSE = {
    "zh": "要结束这条信息吗？结束后别人就搜不到了，以后可以续期。",
    "en": "Close this post? It leaves the lists, and you can renew it later.",
    "es": "¿Cerramos este anuncio? Dejará de aparecer y podrás renovarlo más tarde.",
}
SELECT_POST_TO_CLOSE = {
    "zh": "要结束哪一条？告诉我标题就行。",
    "en": "Which post should I close? Tell me its title.",
    "es": "¿Qué anuncio quieres cerrar? Dime su título.",
}

OFFER_TITLES: dict[str, dict[str, str]] = {
    Category.JOB: {"zh": "诚聘员工", "en": "Now hiring", "es": "Se busca personal"},
    Category.RENTAL: {"zh": "房屋出租", "en": "Place for rent", "es": "Se alquila"},
    Category.ITEM: {"zh": "闲置转让", "en": "Item for sale", "es": "Se vende"},
    Category.HELP: {"zh": "请教邻居", "en": "A question for neighbours", "es": "Una pregunta"},
}
REQUEST_TITLES: dict[str, dict[str, str]] = {
    Category.JOB: {"zh": "本人求职", "en": "Looking for work", "es": "Busco trabajo"},
    Category.RENTAL: {"zh": "求租住房", "en": "Looking for a home", "es": "Busco alojamiento"},
    Category.ITEM: {"zh": "求购二手", "en": "Looking to buy", "es": "Quiero comprar"},
}


def get_default_title(category: str, *, is_request: bool, language: str) -> str:
    return (REQUEST_TITLES if is_request else OFFER_TITLES)[category][language]
