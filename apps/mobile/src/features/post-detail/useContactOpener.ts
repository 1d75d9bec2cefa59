import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { playImpactHaptic } from '@/components/haptics';
import { showToast } from '@/components/toast';
import { i18n } from '@/i18n';
import { getServices } from '@/services/registry';

import type { ContactAction } from './contactActions';

interface ContactOpener {
  openContact: (action: ContactAction) => Promise<void>;
  /** The last action, if no app opened it. */
  failedAction: ContactAction | null;
}

export function useContactOpener(): ContactOpener {
  const [failedAction, setFailedAction] = useState<ContactAction | null>(null);

  async function openContact(action: ContactAction): Promise<void> {
    setFailedAction(null);
    try {
      if (action.type === 'wechat') await copyContact(action);
      await getServices().system.openUrl(action.url);
    } catch {
      setFailedAction(action);
    }
  }

  return { openContact, failedAction };
}

export async function copyContact({ type, value }: ContactAction): Promise<void> {
  await setStringAsync(value);
  playImpactHaptic();
  const messageName = type === 'wechat' ? 'wechatCopied' : 'copied';
  showToast(i18n.t(`postDetail.contact.${messageName}`, { value }));
}
