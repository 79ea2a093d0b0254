import { create } from 'zustand';

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<{ toast: ToastContent | null }>(() => ({ toast: null }));

export function showToast(message: string, action?: ToastContent['action']): void {
  useToast.setState({ toast: { message, action } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
