import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.translation import load_phrase_table
from qiaolin.translation.languages import TranslationLanguage
from qiaolin.translation.number_check import are_numbers_preserved

VALID_TRANSLATIONS = [
    ("en", "Take 2 tablets 3 times a day", "zh", "每天三次，每次两片"),
    ("en", "Take two tablets twice a day", "zh", "每天2次，每次2片"),
    ("en", "Take 1 tablet for 14 days", "zh", "吃一片，连吃两周"),
    ("en", "Take 1/2 tablet", "zh", "吃半片"),
    ("en", "Take one and a half tablets", "zh", "吃1.5片"),
    ("en", "Twenty-five drops, five hundred milligrams", "zh", "25滴，500毫克"),
    ("en", "250 mg", "zh", "二百五十毫克"),
    ("en", "2.5 ml", "es", "2,5 ml"),
    ("en", "$1,200.50", "de", "1.200,50 $"),
    ("en", "$10,000", "zh", "1万美元"),
    ("en", "Room 305", "zh", "三零五房间"),
    ("en", "$2 million", "zh", "200万美元"),
    ("en", "April 5 at 3:30", "zh", "4月5日3点半"),
    ("en", "Open 24/7", "zh", "全天候营业"),
    ("en", "Take 2 pills", "ko", "두 알 드세요"),
    ("es", "Tome dos pastillas a las 20:00", "en", "Take 2 pills at 8 pm"),
    ("es", "Llame al 612 345 678", "zh", "请拨打612345678"),
    ("ko", "네 알겠습니다", "zh", "好的，知道了"),
    ("zh", "他吃了几十片", "en", "He took dozens of pills"),
    ("zh", "2室1厅，下午3点看房", "es", "Dos habitaciones y salón, visita a las 15:00"),
    ("zh", "每次两片，一天3次", "en", "Two tablets each time, three times a day"),
    ("zh", "吃一片半", "en", "Take 1.5 tablets"),
    ("zh", "吃两三片", "en", "Take 2 or 3 tablets"),
    ("zh", "这是第二次，十分疼，千万别碰", "en", "It is the second time. It hurts, never touch it"),
    ("zh", "售价1万2", "en", "The price is 12,000"),
    ("zh", "售价1.5万", "fr", "Le prix est de 15\u202f000"),
    ("zh", "售价 3 万", "en", "The price is 30,000"),
    ("zh", "月薪5k", "en", "5,000 a month"),
    ("zh", "月薪4-5千", "en", "4,000-5,000 a month"),
    ("zh", "９００一个月，2房1厅", "en", "900 a month, two bedrooms and a living room"),
    ("zh", "体重5千克", "en", "Weighs 5 kg"),
    ("zh", "烧到38度5了", "en", "The fever has reached 38.5"),
    ("zh", "全场8折", "en", "20% off everything"),
    ("zh", "2027年3月12日", "de", "12.03.2027"),
    ("zh", "电话2125550142", "en", "Call (212) 555-0142"),
    ("zh", "电话212-555-0142", "en", "Call 2125550142"),
]

INVALID_TRANSLATIONS = [
    ("en", "Take 500 mg", "zh", "服用50毫克"),
    ("en", "Take 2.5 mg", "zh", "服用25毫克"),
    ("en", "Take 0.125 mg", "es", "Tome 125 mg"),
    ("en", "Take 2 tablets", "zh", "吃三片"),
    ("en", "Take two tablets", "zh", "吃三片"),
    ("en", "Take 5 ml at night", "zh", "晚上服用"),
    ("en", "Take 2 tablets 3 times a day", "zh", "每天两次，每次三片"),
    ("en", "Every 8 hours", "es", "Cada 6 horas"),
    ("zh", "吃一片", "en", "Take two tablets a day"),
    ("zh", "吃半片", "en", "Take 2 tablets"),
    ("zh", "每次两片", "en", "Take the tablets"),
    ("zh", "一天三次", "en", "Four times a day"),
    ("zh", "售价1万", "en", "The price is 1,000"),
    ("zh", "售价30万", "en", "The price is 30,000"),
    ("zh", "房租900，押金1800", "en", "The rent is 900, plus a deposit"),
    ("zh", "电话2125550142", "en", "Call (212) 555-0124"),
]


def check_translation(source, text, target, translation):
    return are_numbers_preserved(
        text=text,
        translation=translation,
        source=TranslationLanguage(source),
        target=TranslationLanguage(target),
    )


@pytest.mark.parametrize("case", VALID_TRANSLATIONS)
def test_rewritten_number_is_accepted(case):
    assert check_translation(*case)


@pytest.mark.parametrize("case", INVALID_TRANSLATIONS)
def test_changed_or_omitted_number_is_rejected(case):
    assert not check_translation(*case)


@pytest.mark.parametrize(("source", "target"), [("zh", "en"), ("en", "es"), ("es", "zh")])
def test_every_bundled_phrase_is_accepted(source, target):
    for phrase in load_phrase_table().values():
        assert check_translation(source, phrase[source], target, phrase[target])


@settings(deadline=None)
@given(st.text("0125９.,．' -/:一两十千万亿半第片月度折kmg만"))
def test_any_text_preserves_its_own_numbers(text):
    assert check_translation("zh", text, "ja", text)
