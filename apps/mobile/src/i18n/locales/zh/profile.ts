import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const profile: ChineseMessages<typeof en.profile> = {
  guest: {
    title: '你好，邻居',
    description: '登录后可以免费发布、回答和问助手。',
  },
  suspended: {
    title: '你的账号已被停用',
    description: '你的发布和回答已隐藏，也不能再发新的。如有疑问，请联系客服。',
  },
  name: {
    edit: '修改昵称',
    description: '邻居会在你的发布和回答里看到这个名字。',
    saved: '昵称已修改',
  },
  contacts: {
    title: '常用联系方式',
    description: '发布时会自动填好。只有随信息发布出去的，别人才看得到。',
    guestTitle: '登录后保存常用联系方式',
    add: '去添加',
    count_other: '已填 {{count}} 项',
    saved: '联系方式已保存',
  },
  unsavedChanges: {
    title: '放弃修改？',
    description: '刚才填的内容还没有保存。',
    discard: '放弃修改',
  },
  city: '城市',
  language: '语言',
  appearance: { title: '外观', system: '跟随系统', light: '浅色', dark: '深色' },
  signOut: {
    label: '退出登录',
    title: '要退出登录吗？',
    description: '这部手机上的草稿、对话和搜索记录会被清除。已发布的信息不受影响。',
    done: '已退出登录',
  },
  deletion: {
    label: '注销账号',
    title: '要注销账号吗？',
    description: '以下内容会被永久删除，无法恢复：',
    content: '你发布的信息、照片和回答',
    personalDetails: '你的昵称和联系方式',
    deviceData: '你的草稿和对话记录',
    appleNote: '如果你是通过 Apple 登录的，还可以在“设置”的 Apple 账户里移除侨邻。',
    confirm: '确认注销',
    done: '账号已注销',
  },
};
