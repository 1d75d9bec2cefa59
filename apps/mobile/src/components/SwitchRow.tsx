import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '@/theme';

import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'label' | 'description' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const control = (
    <Switch
      aria-label={rowProps.label}
      thumbColor={colors.onPrimary}
      trackColor={{ true: colors.primary, false: colors.textSecondary }}
      value={value}
      onValueChange={onChange}
    />
  );
  return <Row trailing={control} {...rowProps} />;
}
