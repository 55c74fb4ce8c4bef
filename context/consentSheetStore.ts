import { create } from 'zustand';

interface ConsentSheetState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

export const useConsentSheet = create<ConsentSheetState>((set) => ({
  isOpen: false,
  open: () => set({ isOpen: true }),
  close: () => set({ isOpen: false }),
}));
