import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const moderation: ChineseMessages<typeof en.moderation> = {
  reason: { scam: '诈骗', spam: '垃圾广告', offensive: '辱骂或不良内容', other: '其他问题' },
  report: {
    post: { title: '举报这条信息', description: '发布者不会知道是谁举报的。', block: '屏蔽发布者' },
    answer: { title: '举报这条回答', description: '对方不会知道是谁举报的。', block: '屏蔽这个人' },
    assistantReply: {
      title: '举报这条回复',
      description: '管理员会看到这条回复和你的上一条消息。',
    },
    reasonLabel: '举报原因',
    send: '提交举报',
    done: '举报已提交，谢谢你。',
  },
  block: {
    title: '屏蔽“{{name}}”？',
    hidesContent: '你不会再看到对方的信息和回答',
    isPrivate: '对方不会收到通知',
    isReversible: '可以随时在“我”里解除屏蔽',
    confirm: '屏蔽',
    confirmWithReport: '举报并屏蔽',
    done: '已屏蔽“{{name}}”',
  },
  blockedUsers: {
    since: '{{date}}屏蔽',
    unblock: '解除屏蔽',
    unblockName: '解除屏蔽“{{name}}”',
    unblocked: '已解除对“{{name}}”的屏蔽',
    emptyTitle: '你还没有屏蔽任何人',
    emptyDescription: '不想再看到某个人，点对方信息或回答上的 ··· 就可以屏蔽。',
    guestTitle: '登录后查看你屏蔽的人',
  },
  tip: {
    job: '正规招工不会向你收任何费用。',
    rental: '先看房，再付定金。',
    item: '约在公共场所，当面验货再付钱。',
    help: '验证码和银行卡信息不要告诉别人。',
    request: '先见面聊清楚，再做决定。',
  },
  warning: {
    pay_before_viewing: {
      title: '没亲眼看过，先别付钱',
      advice: '这条信息可能要求先付款，这是常见的骗术。请先到现场看过再说。',
    },
    job_fee: {
      title: '找工作不用先交钱',
      advice: '这条信息提到了费用或保证金。正规雇主不会向你收钱。',
    },
    currency_exchange: {
      title: '私下换汇风险很高',
      advice: '钱可能拿不回来，银行卡也可能被冻结。请找银行或持牌机构。',
    },
    paid_tasks: {
      title: '刷单、点赞赚钱是骗局',
      advice: '先给你一点甜头，再让你垫钱，垫进去就拿不回来了。',
    },
    gift_cards: {
      title: '别用礼品卡或虚拟币付款',
      advice: '这样付出去的钱追不回来，所以骗子最爱用。',
    },
    money_mule: {
      title: '别替陌生人转账或转寄包裹',
      advice: '出借银行卡或地址，可能让你卷入犯罪。',
    },
  },
  openSafetyTips: '怎样识别骗局',
};
