// PENDING: the settings RowGroup: safety tips, blocked people, rules, privacy, support.
export function SafetyRows(): null {
  return null;
}
