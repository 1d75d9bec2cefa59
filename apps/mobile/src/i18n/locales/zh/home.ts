import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const home: ChineseMessages<typeof en.home> = {
  tabs: { index: '首页', saved: '收藏', 'my-posts': '我的发布', me: '我' },
  tabWithUnread_other: '{{tab}}，{{count}} 条新回答',
  changeCity: '{{city}}，切换城市',
  askAssistant: '问问助手',
  askAssistantExample: '“帮我找包吃住的餐馆工”',
  speakToAssistant: '对助手说话',
  translate: '翻译',
  newestPosts: '{{city}}最新',
  emptyCity: '{{city}}还没有信息，来发第一条吧',
  newPost: {
    title: '想发布什么？',
    assistant: '说一句话，助手帮你写',
    assistantExample: '“单间出租，900 一个月”',
    label: { job: '招工', rental: '出租', item: '卖二手', help: '问邻居' },
    description: {
      job: '餐馆、仓库、保姆',
      rental: '整租、合租、短租',
      item: '同城当面交易',
      help: '提问、分享经验',
    },
  },
};
