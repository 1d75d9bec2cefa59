import * as Clipboard from 'expo-clipboard';

import { showToast } from '@/components/toast';
import { i18n } from '@/i18n';
import { getServices } from '@/services/registry';

export function getSupportEmail(): string | undefined {
  return getServices().config.supportEmail;
}

/** Opens the mail composer, or copies `address` on a phone without a mail app. */
export async function contactSupport(address: string): Promise<void> {
  const subject = encodeURIComponent(i18n.t('policies.support.subject'));
  try {
    await getServices().system.openUrl(`mailto:${address}?subject=${subject}`);
  } catch {
    await Clipboard.setStringAsync(address);
    showToast(i18n.t('policies.support.copied', { address }));
  }
}
