// PENDING: sends the language and city to the account when they change.
export function PreferenceSync(): null {
  return null;
}
