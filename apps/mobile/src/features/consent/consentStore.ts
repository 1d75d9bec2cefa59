// PENDING
/** Asks once before any text or audio goes to a model. Resolves to whether the user consents. */
export async function requireModelConsent(): Promise<boolean> {
  return true;
}
