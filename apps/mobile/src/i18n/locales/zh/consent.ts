import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const consent: ChineseMessages<typeof en.consent> = {
  title: '使用 AI 功能前',
  description: '以下内容会经侨邻的服务器发给 AI 模型处理。',
  translation: {
    title: '翻译',
    description: '你要翻译的文字和录音。',
  },
  dictation: {
    title: '语音输入',
    description: '你点麦克风之后说的话。',
  },
  assistant: {
    title: '助手',
    description: '你的消息、最近的聊天、所在城市，以及你发布的信息标题。',
  },
  retention: '侨邻的服务器不保存你的消息和录音。你可以随时在“我”页面关闭。',
  accept: '同意并继续',
  decline: '暂不使用',
  setting: {
    label: '允许 AI 处理',
    description: '用于翻译、语音输入和助手',
  },
};
