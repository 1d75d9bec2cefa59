import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { getErrorMessage } from '@/i18n/errorMessages';

import { playErrorHaptic } from './haptics';

export interface Toast {
  message: string;
  tone: 'success' | 'danger';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  useToastStore.setState({ toast: { message, tone } });
  AccessibilityInfo.announceForAccessibility(message);
  if (tone === 'danger') playErrorHaptic();
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'danger');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
