import pytest

from test.factories import HelpFactory, ItemFactory, JobFactory, RentalFactory
from test.search.matching import search_titles

CASE_FIELDS = ("query", "expected_title", "other_title")


@pytest.mark.parametrize(
    CASE_FIELDS,
    [
        ("服务员", "中餐馆请熟手企台", "中餐馆请油锅"),
        ("waiter", "中餐馆请熟手企台", "中餐馆请油锅"),
        ("mesero", "中餐馆请熟手企台", "中餐馆请油锅"),
        ("camareras", "日歺誠請男女起枱", "华人企业请文员"),
        ("waitresses", "堂吃店请熟手企，小费好", "请收台一名"),
        ("炒锅", "誠請炒鍋師傅", "中餐馆请油锅"),
        ("wok chef", "外卖店请炒油锅", "外卖店请帮炒油锅"),
        ("fry cook", "请炒锅油锅抓码", "请炒锅抓码"),
        ("cook", "中餐馆请油锅", "中餐馆请熟手企台"),
        ("油锅", "中餐馆请油锅", "中餐馆请厨师"),
        ("sushi chef", "日餐请寿司一名", "寿司店请企台"),
        ("ayudantes de cocina", "请打杂一名", "请大厨一名"),
        ("熟手炒锅师傅", "请炒锅，要有经验", "请半熟手炒锅"),
        ("almacen", "仓库招打包工", "请住家保姆"),
        ("bodega", "仓库招打包工", "请住家保姆"),
        ("nanny", "找阿姨带孩子", "请打杂阿姨"),
        ("manicurista", "长岛甲店请人", "发廊请大工"),
        ("小工", "甲店请大中小工", "甲店请大中工"),
        ("大工", "甲店请大小工", "加拿大工作机会"),
        ("包住", "请炒锅，包吃住", "请炒锅，不包住"),
        ("打杂", "请油锅兼打杂", "请油锅，不用打杂"),
        ("居留", "招跑堂，要有拘留", "招跑堂一名"),
        ("车", "送货，需自备车", "衣厂请车工"),
        ("车工", "衣厂请车工", "会开车工资高"),
        ("找法拉盛的炒锅工作。", "法拉盛请熟手炒锅", "布鲁克林请熟手炒锅"),
        ("我想找一份不需要英文的仓库工作", "仓库请人，无需英文", "仓库请人，要会英文"),
        ("請問有冇樓面工？", "茶楼请企台", "茶楼请点心"),
        ("纽约的洗碗工", "请洗碗一名", "请油锅一名"),
        ("I'm looking for a waiter job in Flushing", "法拉盛请企台", "八大道请企台"),
        ("Busco trabajo de niñera, por favor", "请住家保姆", "仓库招打包工"),
    ],
)
def test_job_query(guest_client, query, expected_title, other_title):
    for title in (expected_title, other_title):
        JobFactory(title=title, job_type="other")

    assert search_titles(guest_client, query) == [expected_title]


@pytest.mark.parametrize(
    CASE_FIELDS,
    [
        ("两房", "2房1厅出租", "三房两厅出租"),
        ("2房", "两室一厅出租", "12房旅馆出租"),
        ("2 bedrooms", "近地铁 2B1B", "近地铁 1B1B"),
        ("dos habitaciones", "二房一厅出租", "二房东勿扰"),
        ("flushing", "法拉盛单间出租", "八大道单间出租"),
        ("sunset park", "8大道单间出租", "18大道单间出租"),
        ("布碌崙", "八大道单间出租", "法拉盛单间出租"),
        ("basement", "半土庫出租", "阁楼出租"),
        ("找个离地铁近的单间", "主卧出租，近地铁站", "主卧出租，有车位"),
    ],
)
def test_rental_query(guest_client, query, expected_title, other_title):
    for title in (expected_title, other_title):
        RentalFactory(title=title)

    assert search_titles(guest_client, query) == [expected_title]


@pytest.mark.parametrize(
    CASE_FIELDS,
    [
        ("雪櫃", "搬家出冰箱", "搬家出衣柜"),
        ("fridge", "搬家出冰箱", "搬家出衣柜"),
        ("car", "Used car for sale", "Baby carrier"),
        ("coche", "2015 丰田凯美瑞", "Car seat, barely used"),
        ("床", "搬家出双人床", "男生床位转让"),
        ("mattress", "出双人床垫", "搬家出双人床"),
        ("computer", "出笔记本电脑", "搬家出电脑桌"),
        ("红色裙子", "连衣裙，红色", "连衣裙，蓝色"),
        ("景德镇青花", "景德镇青花瓷", "景德镇白瓷"),
        ("宜家北欧", "北欧风格，宜家买的", "宜家买的"),
    ],
)
def test_item_query(guest_client, query, expected_title, other_title):
    for title in (expected_title, other_title):
        ItemFactory(title=title)

    assert search_titles(guest_client, query) == [expected_title]


@pytest.mark.parametrize(
    CASE_FIELDS,
    [
        ("申请", "怎么申请学校", "怎么申报收入"),
        ("有机", "哪里买有机菜", "哪里修机器"),
        ("的士", "机场的士多少钱", "士多店在哪里"),
        ("义工", "周末想做义工", "这个词的意义"),
        ("师傅", "求推荐好师傅", "求推荐好学校"),
    ],
)
def test_stop_words_leave_real_words_whole(guest_client, query, expected_title, other_title):
    for title in (expected_title, other_title):
        HelpFactory(title=title)

    assert search_titles(guest_client, query) == [expected_title]


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ("二厨", {"招二手和炒锅"}),
        ("wok cook", {"招二手和炒锅"}),
        ("second-hand", {"出二手炒锅"}),
        ("炒锅", {"招二手和炒锅", "出二手炒锅"}),
    ],
)
def test_category_selects_the_meaning_of_a_word(guest_client, query, expected_titles):
    JobFactory(title="招二手和炒锅")
    ItemFactory(title="出二手炒锅")

    assert set(search_titles(guest_client, query)) == expected_titles


def test_district_name_is_an_ordinary_word_in_another_city(guest_client):
    ItemFactory(title="Gafas de sol")

    assert search_titles(guest_client, "太阳门") == []


def test_typed_concept_token_is_plain_text(guest_client):
    HelpFactory(title="#wheeled")

    assert search_titles(guest_client, "车") == []
