import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { getLanguage } from '@/i18n';
import { formatDate, parseIsoDate, toIsoDate } from '@/i18n/dates';
import { useTheme } from '@/theme';

export interface DatePickerProps {
  /** The translated accessibility label. */
  label: string;
  /** A calendar date as YYYY-MM-DD. */
  value: string;
  onChange: (isoDate: string) => void;
}

/** A compact control that shows a date and opens the system's calendar. */
export function DatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  const { colors, mode } = useTheme();
  const date = parseIsoDate(value);
  const pickerOptions = {
    mode: 'date',
    value: date,
    onValueChange: (_event: unknown, selectedDate: Date) => onChange(toIsoDate(selectedDate)),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <Button
        variant="secondary"
        size="small"
        label={formatDate(date)}
        aria-label={`${label}: ${formatDate(date)}`}
        onPress={() => DateTimePickerAndroid.open(pickerOptions)}
      />
    );
  }
  return (
    <DateTimePicker
      accessibilityLabel={label}
      display="compact"
      locale={getLanguage()}
      accentColor={colors.accent}
      themeVariant={mode}
      {...pickerOptions}
    />
  );
}
