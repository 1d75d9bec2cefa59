import type { ReactElement } from 'react';

import type { SelectionProps } from './options';
import { RadioGroup } from './RadioGroup';
import { Sheet } from './Sheet';

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  onClose: () => void;
}

/** A sheet of options that closes on a choice. */
export function OptionSheet<Value>({
  onChange,
  onClose,
  ...selection
}: OptionSheetProps<Value>): ReactElement {
  function selectOption(value: Value): void {
    onChange(value);
    onClose();
  }

  return (
    <Sheet title={selection.label} onClose={onClose}>
      <RadioGroup {...selection} onChange={selectOption} />
    </Sheet>
  );
}
