// PENDING
export const identityProviders = {};
