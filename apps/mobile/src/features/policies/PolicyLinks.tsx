// PENDING: the sign-in footer: "By continuing you accept…", safety tips, support.
export function PolicyLinks(): null {
  return null;
}
