// PENDING: the settings row that grants or revokes consent.
export function ConsentRow(): null {
  return null;
}
