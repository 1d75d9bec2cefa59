from qiaolin.posts.labels import Label

SHARE_PAGE_TEXTS = {
    "app_name": Label("侨邻", "Qiaolin", "Qiaolin"),
    "tagline": Label(
        "海外华人的招工、租房、二手和邻里互助",
        "Jobs, rentals, second-hand goods and help for Chinese speakers abroad",
        "Empleo, alquiler, segunda mano y ayuda para la comunidad china en el extranjero",
    ),
    "photos": Label("照片", "Photos", "Fotos"),
    "open_post": Label("在侨邻中打开", "Open in Qiaolin", "Abrir en Qiaolin"),
    "open_app": Label("打开侨邻", "Open Qiaolin", "Abrir Qiaolin"),
    "contact_hint": Label(
        "联系方式只在侨邻 App 里显示。",
        "Contact details appear only in the Qiaolin app.",
        "Los datos de contacto solo aparecen en la app.",
    ),
    "wechat_hint": Label(
        "微信里无法直接打开 App。请点右上角的“···”，选择“在浏览器打开”。",
        "WeChat blocks links to apps. Tap “···” at the top right, then “Open in Browser”.",
        "WeChat bloquea los enlaces a apps. Toca «···» arriba y elige «Abrir en el navegador».",
    ),
    "unavailable_title": Label(
        "这条信息已失效", "This post is no longer available", "Este anuncio ya no está disponible"
    ),
    "unavailable_hint": Label(
        "到侨邻看看你所在城市的最新信息。",
        "See what’s new in your city on Qiaolin.",
        "Descubre en Qiaolin las novedades de tu ciudad.",
    ),
}
