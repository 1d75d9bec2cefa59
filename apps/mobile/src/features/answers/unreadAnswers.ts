// PENDING
export function useUnreadAnswerCount(): number {
  return 0;
}
