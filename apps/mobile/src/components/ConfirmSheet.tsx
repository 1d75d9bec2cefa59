import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  /** Says what will be lost. */
  description: string;
  confirmLabel: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: unknown;
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  isDestructive = true,
  isPending,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'dangerFilled' : 'primary'}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={sheetProps.onClose} />
    </>
  );
  return (
    <Sheet footer={footer} {...sheetProps}>
      {children}
      <ErrorBanner error={error} />
    </Sheet>
  );
}
