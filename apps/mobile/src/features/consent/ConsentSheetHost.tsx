// PENDING
export function ConsentSheetHost(): null {
  return null;
}
