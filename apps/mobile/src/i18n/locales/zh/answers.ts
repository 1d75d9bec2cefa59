import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const answers: ChineseMessages<typeof en.answers> = {
  placeholder: '写下你的回答',
  replyPlaceholder: '回复邻居，或补充情况',
  tooLong: '字数太多，请删减',
  sent: '回答已发送',
  closed: '这个问题不再接受回答。',
  asker: '提问者',
  translate: '翻译',
  report: '举报或屏蔽{{name}}',
  empty: {
    title: '还没有人回答',
    neighbour: '知道点什么？来帮邻居一把。',
    asker: '有邻居回答时，“我的发布”上会出现红点。',
    closed: '没有回答',
  },
  delete: {
    action: '删除我的回答',
    title: '删除这条回答？',
    description: '删除后大家都看不到，也无法恢复。',
    done: '回答已删除',
  },
};
