import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const postDetail: ChineseMessages<typeof en.postDetail> = {
  share: '分享',
  translate: '翻译这条信息',
  location: '{{city}} {{district}}',
  memberSince: '{{date}}加入',
  newMember: '新用户 · {{age}}加入',
  openPhoto: '第 {{number}} 张照片，共 {{total}} 张，查看大图',
  photo: '第 {{number}} 张照片，共 {{total}} 张',
  requestedAmount: { job: '期望工资', rental: '预算', item: '预算' },
  attributes: {
    employment: '工时',
    lodging: '住宿',
    lodgingValue: { offer: '包住', request: '需要包住' },
    bedrooms: '卧室',
    availableFrom: { offer: '可入住', request: '想入住' },
    now: '随时',
    condition: '成色',
    district: '地区',
  },
  contact: {
    title: '联系发布人',
    actions: {
      phone: '打电话',
      sms: '发短信',
      whatsapp: 'WhatsApp',
      wechat: '微信',
      email: '邮件',
    },
    copyHint: '长按可复制',
    copied: '已复制 {{value}}',
    wechatCopied: '已复制 {{value}}，到微信里粘贴搜索。',
    notOpened: '没打开？可以复制后再联系。',
    greeting: '你好，我在侨邻看到你发布的“{{title}}”。',
  },
  closed: {
    title: '这条信息已失效',
    description: '信息已经结束，联系方式不再显示。',
    seeSimilar: '看看同类信息',
  },
  notFound: {
    description: '可能已被删除或下架，也可能是链接不完整。',
    goHome: '看看其他信息',
  },
};
