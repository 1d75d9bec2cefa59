import json

import pytest

from qiaolin.common.languages import UiLanguage
from qiaolin.scam_detection.warnings import KEYWORDS_PATH, ScamWarning, find_scam_warnings
from test.factories import JobFactory

RULES = json.loads(KEYWORDS_PATH.read_text(encoding="utf-8"))["warnings"]


@pytest.mark.parametrize(
    ("category", "text", "expected_warning"),
    [
        ("rental", "需先付定金保留房间", "pay_before_viewing"),
        ("rental", "先交500押金，再看房", "pay_before_viewing"),
        ("rental", "房东目前在国外，可以邮寄钥匙", "pay_before_viewing"),
        ("rental", "Deposit of $500 required before viewing", "pay_before_viewing"),
        ("rental", "Hay que pagar la señal antes de ver el piso", "pay_before_viewing"),
        ("item", "先转账后发货", "pay_before_viewing"),
        ("job", "入职需交报名费200", "job_fee"),
        ("job", "上班先交三百押金", "job_fee"),
        ("job", "A $50 registration fee applies", "job_fee"),
        ("job", "Cuota de inscripción de 40 €", "job_fee"),
        ("help", "长期换汇，汇率好", "currency_exchange"),
        ("item", "Private currency exchange", "currency_exchange"),
        ("help", "Cambio de divisas sin comisión", "currency_exchange"),
        ("job", "在家刷单，日结", "paid_tasks"),
        ("job", "在家刷单 免费培训", "paid_tasks"),
        ("job", "Earn $300 a day liking videos", "paid_tasks"),
        ("job", "Gana dinero dando likes", "paid_tasks"),
        ("item", "只收苹果礼品卡", "gift_cards"),
        ("item", "Pay with gift cards only", "gift_cards"),
        ("item", "Pago con tarjeta regalo", "gift_cards"),
        ("job", "在家代收包裹，按件计费", "money_mule"),
        ("job", "Receive payments into your bank account", "money_mule"),
        ("job", "Solo tienes que reenviar paquetes", "money_mule"),
    ],
)
def test_scam_phrase_raises_its_warning(category, text, expected_warning):
    assert find_scam_warnings(text, category=category) == [expected_warning]


@pytest.mark.parametrize(
    "text",
    [
        "報名費",
        "报 名 费",
        "报*名*费",
        "REGISTRATION FEE",
        "ｓｉｇｎｕｐ ｆｅｅ",
        "cuota de inscripcion",
    ],
)
def test_script_case_width_and_spacing_do_not_hide_a_keyword(text):
    assert find_scam_warnings(text, category="job") == ["job_fee"]


@pytest.mark.parametrize(
    ("category", "text"),
    [
        ("rental", "押金一个月，押一付一"),
        ("rental", "入住时先付押金"),
        ("rental", "保证金两个月"),
        ("rental", "新粉刷单间出租"),
        ("rental", "看房满意后先付定金"),
        ("rental", "看房前请电话联系，付款方式灵活"),
        ("rental", "One month deposit, call before viewing"),
        ("rental", "Un mes de fianza. Llama antes de visitar"),
        ("job", "高薪诚聘炒锅，包吃住"),
        ("job", "We pay for training"),
        ("item", "手机跑分很高"),
        ("item", "Gift cardigan, never worn"),
        ("help", "邻居能帮忙代收包裹吗"),
    ],
)
def test_ordinary_text_raises_nothing(category, text):
    assert find_scam_warnings(text, category=category) == []


@pytest.mark.parametrize(
    ("category", "text"),
    [
        ("job", "无需报名费"),
        ("job", "無需繳納任何保證金"),
        ("job", "不收中介费、报名费和培训费"),
        ("job", "培训费由公司承担"),
        ("job", "报名费0元"),
        ("job", "Cuota de inscripción gratuita"),
        ("job", "正规工作，不是刷单"),
        ("item", "换汇勿扰"),
        ("rental", "不需要先付定金"),
        ("rental", "看房前不用付任何费用"),
        ("job", "No application or training fees"),
        ("job", "We don’t charge a registration fee"),
        ("item", "Cash only, gift cards not accepted"),
        ("rental", "Never pay a deposit before viewing"),
        ("job", "Sin cuota de inscripción"),
        ("item", "No acepto tarjetas regalo"),
    ],
)
def test_negated_keyword_raises_nothing(category, text):
    assert find_scam_warnings(text, category=category) == []


@pytest.mark.parametrize(
    "text",
    [
        "无需经验 报名费200",
        "不收押金，报名费200",
        "无需报名费，只收保证金",
        "No experience needed. Training fee $80",
        "Casino training fee $80",
    ],
)
def test_negation_of_something_else_keeps_the_warning(text):
    assert find_scam_warnings(text, category="job") == ["job_fee"]


def test_text_can_raise_several_warnings():
    assert find_scam_warnings("刷单兼职，先交保证金", category="job") == ["job_fee", "paid_tasks"]


@pytest.mark.parametrize("warning", ScamWarning.values)
@pytest.mark.parametrize("language", UiLanguage.values)
def test_every_warning_has_keywords_in_every_language(warning, language):
    assert RULES[warning]["keywords"][language]


def test_post_detail_carries_the_warnings_of_title_and_body(guest_client):
    post = JobFactory(title="在家刷单日结", body="报名费 200")

    response = guest_client.get(f"/posts/{post.id}")

    assert response.json()["scamWarnings"] == ["job_fee", "paid_tasks"]


def test_warning_does_not_block_publishing(user_client):
    fields = {"category": "help", "cityId": "fr-paris", "contactPhone": "+33612345678"}

    response = user_client.post("/posts", {**fields, "title": "长期换汇汇率好"})

    assert (response.status_code, response.json()["status"]) == (201, "active")
