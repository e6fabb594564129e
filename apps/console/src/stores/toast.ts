import { create } from "zustand";

interface Toast {
  text: string;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(text: string): void {
  useToast.setState({ toast: { text } });
}
