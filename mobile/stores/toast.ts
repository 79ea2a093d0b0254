import { create } from 'zustand';

interface Toast {
  id: number;
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let shown = 0;

export function showToast(message: string, action?: Toast['action']): void {
  useToast.setState({ toast: { id: ++shown, message, action } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
