// PENDING
export function createFakeIdentityProviders() {
  return {};
}
