import pytest

from qiaolin.common.contact_masking import MASK, mask_contacts


@pytest.mark.parametrize(
    ("template", "contact"),
    [
        ("请电{}陈先生", "2125550142"),
        ("Call {} after 2", "(212) 555-0142"),
        ("电话：{}，下午打", "+1 212.555.0142"),
        ("电话：{}。", "２１２－５５５－０１４２"),
        ("电话{}", "212—555—0142"),
        ("电话{}", "二一二五五五零一四二"),
        ("电话{}", "②①②⑤⑤⑤⓪①④②"),
        ("Llama al {}.", "612 34 56 78"),
        ("Tél. {}", "06.12.34.56.78"),
        ("Call {}", "9123-4567"),
        ("Call {}", "550-0100"),
        ("简历发{}谢谢", "lin.jie+jobs@example.com"),
        ("邮箱{}", "lin＠example。com"),
        ("微信：{}，备注租房", "lin_jie88"),
        ("微信号是 {}", "linjie"),
        ("微信ID：{}", "linjie"),
        ("有意加v{}", "linjie88"),
        ("请加VX {}", "linjie88"),
        ("My WeChat ID is {}.", "linjie"),
        ("微信{}", "2125550142"),
        ("进群 {} 看图", "https://chat.example.com/AbC123"),
    ],
)
def test_contact_is_masked(template, contact):
    assert mask_contacts(template.format(contact), wechat_id=None) == template.format(MASK)


def test_wechat_id_of_the_post_is_masked_without_a_label():
    assert mask_contacts("有意找 LinJie", wechat_id="linjie") == f"有意找 {MASK}"


@pytest.mark.parametrize(
    "text",
    [
        "月薪4000-4500，包吃住！",
        "租金（900-1200）",
        "Sueldo 1.400 - 1.650 €",
        "Arriendo 1.200.000",
        "2027-02-01 起租，或 15/02/2027",
        "10:30-22:30，一周六天",
        "136-20 38th Ave, 11354",
        "三房一厅，周一二三四五上班",
        "电话微信同号",
        "WeChat preferred",
    ],
)
def test_other_text_is_unchanged(text):
    assert mask_contacts(text, wechat_id=None) == text
