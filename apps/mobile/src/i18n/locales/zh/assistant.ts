import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const assistant: ChineseMessages<typeof en.assistant> = {
  title: '助手',
  placeholder: '打字或说话都可以',
  thinking: '正在想…',
  tooLong_other: '消息太长了，请删掉 {{count}} 个字。',
  welcome: {
    title: '想找什么，\n直接说就行',
    description: '我可以帮你搜索、写帖、管理发布。',
  },
  suggestions: {
    job: '帮我找餐馆工',
    jobInDistrict: '帮我找{{district}}的餐馆工',
    rental: '单间出租，900 一个月',
    item: '有没有 100 以内的婴儿车',
    ownPosts: '看看我发布的信息',
  },
  seeAll: '查看全部',
  browse: {
    all: '看看全部信息',
    job: '看看全部招工',
    rental: '看看全部房源',
    item: '看看全部二手',
    help: '看看全部互助',
  },
  openMyPosts: '到“我的发布”查看全部',
  postGone: '这条信息已经不在了。',
  draft: {
    status: '草稿 · 还没发布',
    missing: '还差',
    edit: '到表单修改',
    publish: '发布',
    published: '已发布',
    openPost: '点一下查看详情',
    superseded: '这份草稿已更新，请看下面。',
  },
  missingFields: {
    jobType: '行业',
    payUnit: '计薪方式',
    rentalType: '出租类型',
    rent: '租金',
    itemCategory: '分类',
    price: '价格',
    contact: '联系方式',
  },
  reportReply: '举报这条回复',
  renderFailed: '这条消息无法显示。',
  clear: {
    action: '清空对话',
    title: '清空这段对话？',
    description: '消息和还没发布的草稿会从这部手机上删除，已发布的信息不受影响。',
  },
};
