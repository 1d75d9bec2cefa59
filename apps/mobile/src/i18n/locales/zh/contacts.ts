import type { ChineseMessages } from '../../types';
import type * as en from '../en';

export const contacts: ChineseMessages<typeof en.contacts> = {
  method: { phone: '电话', whatsapp: 'WhatsApp', wechat: '微信', email: '邮箱' },
  placeholder: { number: '号码', wechat: '微信号', email: 'name@example.com' },
  countryCode: '国际区号',
  searchCountries: '搜索国家、地区或区号',
  otherCountryHint: '没找到？直接在号码前输入 + 和国际区号。',
  parsedNumber: '对方会看到 {{number}}',
  sameNumber: '同上',
  phoneErrors: {
    notANumber: '请只填一个号码，不要加文字。',
    tooShort: '号码位数不够，请连区号一起填。',
    tooLong: '号码位数太多，请检查号码和国际区号。',
    invalid: '这个号码好像不对，请检查号码和国际区号。',
  },
  wechatInvalid: '请填微信号，不是昵称：5 到 32 位字母、数字、减号或下划线。',
  emailInvalid: '邮箱格式不对，应该像 name@example.com。',
};
