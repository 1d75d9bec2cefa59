export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of every control that selects one of several options. */
export interface SelectionProps<Value> {
  /** The translated name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}

/** Lists the values of a generated enum with their labels. */
export function buildOptions<Value extends string>(
  values: Record<string, Value>,
  getLabel: (value: Value) => string
): Option<Value>[] {
  return Object.values(values).map((value) => ({ value, label: getLabel(value) }));
}
