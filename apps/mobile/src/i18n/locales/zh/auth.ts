import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const auth: ChineseMessages<typeof en.auth> = {
  headline: {
    account: '登录侨邻',
    post: '登录后发布',
    answer: '登录后回答',
    assistant: '登录后使用助手',
    report: '登录后举报',
    expired: '请重新登录',
  },
  noPassword: '不用密码，邮箱收个验证码就行。',
  sessionExpired: '登录已过期，刚才填的内容都还在。',
  or: '或',
  continueWithGoogle: '通过 Google 继续',
  signedIn: '已登录',
  email: {
    label: '邮箱',
    placeholder: 'name@example.com',
    sendCode: '获取验证码',
    enterCode: '输入已发送的验证码',
    invalid: '邮箱格式不对，应该像 name@example.com。',
    undeliverable: '这个邮箱收不到邮件，请检查有没有写错。',
    rateLimited_other: '获取验证码太频繁，请 {{count}} 分钟后再试。',
  },
  code: {
    title: '输入验证码',
    description: '已发送到 {{email}}，10\u00A0分钟内有效。',
    label: '6 位验证码',
    hint: '没收到？看看垃圾邮件。',
    hintWithCountdown: '没收到？看看垃圾邮件，{{seconds}}\u00A0秒后可重发。',
    resend: '重新发送',
    resent: '新的验证码已发送',
  },
  name: {
    title: '怎么称呼你？',
    description: '发布和回答时会显示，以后可以改。',
    label: '昵称',
    placeholder: '例如：林姐、老王',
    invalid: '昵称要 {{min}} 到 {{max}} 个字。',
  },
};
