import * as Clipboard from 'expo-clipboard';

import { showToast } from '@/components/toast';
import { i18n } from '@/i18n';
import { getServices } from '@/services/registry';

/** Opens the mail composer, or copies the address on a phone without a mail app. */
export async function contactSupport(): Promise<void> {
  const address = getServices().config.supportEmail;
  const subject = encodeURIComponent(i18n.t('policies.support.subject'));
  try {
    await getServices().system.openUrl(`mailto:${address}?subject=${subject}`);
  } catch {
    await Clipboard.setStringAsync(address);
    showToast(i18n.t('policies.support.copied', { address }));
  }
}
