import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { Icon } from './Icon';
import type { SelectionProps } from './options';
import { Row } from './Row';
import { RowGroup } from './RowGroup';

export function RadioIndicator({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      color={isSelected ? 'accent' : 'textSecondary'}
      size={22}
    />
  );
}

export function RadioGroup<Value>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  return (
    <RowGroup role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Row
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          trailing={<RadioIndicator isSelected={option.value === value} />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RowGroup>
  );
}
