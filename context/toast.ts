import { create } from 'zustand';

import { playOutcomeHaptic } from '@/services/haptics';

interface ToastOptions {
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  message: string;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast. Callable outside React, such as from a mutation callback. */
export function showToast(message: string, options: ToastOptions = {}): void {
  if (options.tone) playOutcomeHaptic(options.tone);
  useToastStore.setState({ toast: { message, ...options } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
