"""The words that the number check reads."""

# The words for 1 to 12 in order, by ISO code. A slash separates the forms of one number.
SMALL_NUMBER_WORDS = {
    "en": "one/once two/twice/both three four five six seven eight nine ten eleven twelve/dozen",
    "es": "un/uno/una dos tres cuatro cinco seis siete ocho nueve diez once doce",
    "fr": "un/une deux trois quatre cinq six sept huit neuf dix onze douze",
    "it": "un/uno/una due tre quattro cinque sei sette otto nove dieci undici dodici",
    "pt": "um/uma dois/duas três quatro cinco seis sete oito nove dez onze doze",
    "de": (
        "ein/eine/einen/eins/einmal zwei/zweimal drei/dreimal vier/viermal fünf/fünfmal "
        "sechs/sechsmal sieben acht neun zehn elf zwölf"
    ),
    "ko": "한/하나 두/둘 세/셋 네/넷 다섯 여섯 일곱 여덟 아홉 열 열한 열두",
}
WORD_VALUES_BY_LANGUAGE = {
    iso_code: {
        word: value
        for value, forms in enumerate(words.split(), start=1)
        for word in forms.split("/")
    }
    for iso_code, words in SMALL_NUMBER_WORDS.items()
}

SCALE_WORDS = {
    word: value
    for words, value in {
        "k thousand mil mille mila tausend": 10**3,
        "w": 10**4,
        "million millions millón millones milione milioni milhão milhões millionen": 10**6,
        "billion milliard milliards miliardo miliardi bilhão bilhões milliarde milliarden": 10**9,
    }.items()
    for word in words.split()
}

# Regular expression alternatives, for lowercase text.
HALF_WORDS = r"[半½반]|1/2|\b(?:half|medi[oa]|mitad|demie?|moitié|mezz[oa]|mei[oa]|halbe?[ns]?)\b"
DOSE_UNITS = (
    r"(?:mg|mcg|[µμ]g|ml|iu|ui)(?![a-z])|mill?igram|microgram|mill?ilit"
    r"|tablet|pills?\b|pillol|pastill|comprim|compress|c[aá]psul|kapsel|gélule"
    r"|drops|gotas|gouttes|gocce|tropfen|毫克|毫升|微克|[片粒颗顆滴錠]|[알정](?:[을씩만]|\b)"
)
FREQUENCY_UNITS = r"times|veces|fois|volte|vezes|mal\b|[次回번회]"
