import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';

import type { SelectionProps } from '@/components/options';
import { OptionSheet } from '@/components/OptionSheet';
import { Row } from '@/components/Row';

interface OptionRowProps<Value> extends SelectionProps<Value> {
  icon: LucideIcon;
}

/** Shows the selected option, and opens a sheet to change it. */
export function OptionRow<Value>({ icon, ...selection }: OptionRowProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);
  return (
    <>
      <Row
        icon={icon}
        label={selection.label}
        value={selectedOption?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <OptionSheet {...selection} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
