import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Phone from 'lucide-react-native/icons/phone';
import { Platform } from 'react-native';

import type { Post } from '@/api/generated/endpoints.schemas';
import type { ContactMethod } from '@/features/contacts/contactsSchema';
import { formatPhoneNumber } from '@/features/contacts/phoneNumbers';

export interface ContactAction {
  type: ContactMethod | 'sms';
  icon: LucideIcon;
  /** The number, ID or address, as it is shown and copied. */
  value: string;
  url: string;
}

/** Lists the ways to reach the poster. A message starts with a greeting that names the post. */
export function buildContactActions(post: Post, t: TFunction): ContactAction[] {
  const { contactPhone, contactWhatsapp, contactWechat, contactEmail, title } = post;
  const greeting = encodeURIComponent(t('postDetail.contact.greeting', { title }));
  const actions: ContactAction[] = [];

  if (contactPhone) {
    const value = formatPhoneNumber(contactPhone);
    const smsUrl = `sms:${contactPhone}${Platform.OS === 'ios' ? '&' : '?'}body=${greeting}`;
    actions.push(
      { type: 'phone', icon: Phone, value, url: `tel:${contactPhone}` },
      { type: 'sms', icon: MessageSquareText, value, url: smsUrl }
    );
  }
  if (contactWhatsapp) {
    const value = formatPhoneNumber(contactWhatsapp);
    const url = `https://wa.me/${contactWhatsapp.replace('+', '')}?text=${greeting}`;
    actions.push({ type: 'whatsapp', icon: MessageCircle, value, url });
  }
  if (contactWechat) {
    // No WeChat link opens a person's chat, so this one only launches the app.
    actions.push({ type: 'wechat', icon: MessagesSquare, value: contactWechat, url: 'weixin://' });
  }
  if (contactEmail) {
    const address = contactEmail.split('@').map(encodeURIComponent).join('@');
    const url = `mailto:${address}?subject=${encodeURIComponent(title)}&body=${greeting}`;
    actions.push({ type: 'email', icon: Mail, value: contactEmail, url });
  }
  return actions;
}
