export function useNotesTabLabel(_itemId: string): string {
  return "";
}
