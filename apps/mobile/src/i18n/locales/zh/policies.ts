import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const policies: ChineseMessages<typeof en.policies> = {
  agreement: '继续即表示你同意<rules>《社区规则》</rules>和<privacy>《隐私声明》</privacy>',
  blockedUsers: '已屏蔽的人',
  support: {
    contact: '联系客服',
    subject: '联系侨邻客服',
    copied: '邮箱已复制，请写信到 {{address}}',
  },
};
