import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const myPosts: ChineseMessages<typeof en.myPosts> = {
  title: '我的发布',
  tabs: { active: '展示中', closed: '已结束' },
  status: {
    active: '展示中',
    daysLeft_other: '还剩 {{count}} 天',
    lastDay: '即将到期',
    closed: '已结束',
    expired: '已过期',
    underReview: '审核中',
    removed: '已下架',
    restored: '审核通过',
  },
  postedAge: '{{age}}发布',
  endedAge: '{{age}}结束',
  underReviewNotice: '有人举报，核实期间暂不展示',
  removalReason: {
    scam: '经审核，因涉嫌诈骗被下架',
    spam: '经审核，因属于垃圾广告被下架',
    offensive: '经审核，因含有冒犯内容被下架',
    other: '经审核，因违反社区规则被下架',
  },
  unreadAnswers_other: '{{count}} 条新回答',
  unreadOnClosed_other: '已结束的提问里有 {{count}} 条新回答',
  showClosed: '查看',
  renew: '续期',
  renewed: '已续期，再展示 30 天',
  close: '标记结束',
  closed: '已结束，随时可以续期',
  delete: {
    title: '删除这条信息？',
    description: '“{{title}}”和它的照片都会被删除，无法恢复。',
    helpDescription: '“{{title}}”和它的回答、照片都会被删除，无法恢复。',
    alternative: '如果只是暂时不想展示，可以标记结束，以后还能续期。',
    confirm: '删除信息',
    done: '信息已删除',
  },
  empty: {
    activeTitle: '没有展示中的信息',
    activeDescription: '发布免费，每条展示 30 天。想发点什么？',
    closedTitle: '没有已结束的信息',
    closedDescription: '到期或结束的信息留在这里，随时可续期。',
    showActive: '查看展示中的信息',
  },
  guest: {
    title: '你发布的信息都在这里',
    description: '登录后可以编辑、续期、结束，还能看到新回答。',
  },
};
