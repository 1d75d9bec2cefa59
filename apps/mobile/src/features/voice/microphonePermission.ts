// PENDING
export function useIsMicrophoneDenied(): boolean {
  return false;
}
