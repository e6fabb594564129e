export function useReflectionsTabLabel(_itemId: string): string {
  return "";
}
