export function useHasUnread(): boolean {
  return false;
}
