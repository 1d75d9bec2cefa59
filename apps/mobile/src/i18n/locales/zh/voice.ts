import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const voice: ChineseMessages<typeof en.voice> = {
  dictate: '语音输入',
  recording: '正在录音',
  finish: '说完了',
  discard: '取消这段录音',
  transcribing: '正在转成文字…',
  transcriptionFailed: '没能转成文字。',
  slow: '还在处理…',
  recordingFailed: '麦克风没能打开。如果正在通话，请挂断后再试。',
  playbackFailed: '没能朗读，请再试一次。',
  voiceMissing: '手机里没有这种语言的语音包，请在系统的语音设置里添加。',
  denied: {
    title: '麦克风权限已关闭',
    description: '在设置里打开后就能用语音。',
  },
};
