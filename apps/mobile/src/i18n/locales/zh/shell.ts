import type * as en from '../en';

export const shell: typeof en.shell = {
  error: {
    title: '出了点问题',
    description: '你的信息、草稿和收藏都还在。',
    restart: '重新打开侨邻',
  },
  notFound: {
    title: '找不到这个页面',
    description: '链接可能不完整，或已经失效。',
    goHome: '回到首页',
  },
};
