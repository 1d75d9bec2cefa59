import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/DatePicker';
import { fonts, radius, sizes, spacing, typography, useTheme } from '@/theme';

export function DatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const { colors, mode } = useTheme();
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      defaultValue={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        ...fonts.medium,
        fontSize: typography.label.fontSize,
        height: sizes.chip,
        paddingInline: spacing.sm,
        border: 0,
        borderRadius: radius.thumbnail,
        color: colors.text,
        backgroundColor: colors.surfaceRaised,
        colorScheme: mode,
      }}
    />
  );
}
