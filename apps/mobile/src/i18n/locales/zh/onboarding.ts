import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const onboarding: ChineseMessages<typeof en.onboarding> = {
  appName: '侨邻 Qiaolin',
  tagline: '找工、租房、二手、翻译\n在海外，也有好邻居',
  language: '语言',
  location: {
    title: '看看你身边有什么',
    description: '用定位找到你所在的城市，\n给你看同城的工作、房子和邻居。',
    privacy: '位置只留在这部手机上，不会上传。',
    chooseCity: '自己选择城市',
  },
  proposal: {
    title: '你在{{city}}吗？',
    description: '你会看到这座城市和周边的信息，\n以后随时可以换城市。',
    confirm: '是的，进入{{city}}',
    chooseAnother: '选择其他城市',
  },
};
