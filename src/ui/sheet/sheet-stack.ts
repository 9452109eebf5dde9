import { createContext, use, type ReactNode } from 'react';
import { Platform } from 'react-native';

export interface SheetContent {
  title: string;
  /** Asks to close: the Close button, Escape, Android's Back, the backdrop or a drag. */
  onClose: () => void;
  /** Fills the height and neither scrolls nor sets margins, to hold a List. */
  full?: boolean;
  /** Stays under the title, within the margins. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export interface StackedSheet {
  id: number;
  /** A sheet that is leaving keeps its last content, though its owner has moved on. */
  content: SheetContent;
  leaving: boolean;
  onClosed: () => void;
}

interface State {
  /** In order of opening. */
  sheets: readonly StackedSheet[];
  /** The native modal, by its own reports. */
  modal: 'absent' | 'shown' | 'leaving';
}

/** What the sheets' owners ask for, and what the host sees happen. */
export interface SheetStack {
  subscribe(listener: () => void): () => void;
  getState(): State;
  show(id: number, content: SheetContent, onClosed: () => void): void;
  hide(id: number): void;
  sheetLeft(id: number): void;
  modalShown(): void;
  modalDismissed(): void;
}

export function createSheetStack(): SheetStack {
  let state: State = { sheets: [], modal: 'absent' };
  const listeners = new Set<() => void>();
  const gone: StackedSheet[] = [];

  function update(change: Partial<State>): void {
    state = { ...state, ...change };
    for (const listener of listeners) listener();
    // iOS refuses to present anything while a modal is being dismissed, and never tries again.
    const staying = state.modal === 'shown' && state.sheets.some(({ leaving }) => !leaving);
    if (staying || state.modal === 'absent') for (const { onClosed } of gone.splice(0)) onClosed();
  }

  function change(id: number, changes: Partial<StackedSheet>): void {
    update({ sheets: state.sheets.map((one) => (one.id === id ? { ...one, ...changes } : one)) });
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getState: () => state,
    show(id, content, onClosed) {
      if (state.sheets.some((one) => one.id === id)) change(id, { content, leaving: false });
      else update({ sheets: [...state.sheets, { id, content, onClosed, leaving: false }] });
    },
    hide: (id) => change(id, { leaving: true }),
    sheetLeft(id) {
      gone.push(...state.sheets.filter((one) => one.id === id));
      const sheets = state.sheets.filter((one) => one.id !== id);
      if (sheets.length > 0) return update({ sheets });
      // Android reports no dismissal, and neither does a modal that was never shown.
      const reports = state.modal !== 'absent' && Platform.OS !== 'android';
      update({ sheets, modal: reports ? 'leaving' : 'absent' });
    },
    modalShown: () => state.sheets.length > 0 && update({ modal: 'shown' }),
    modalDismissed: () => update({ modal: 'absent' }),
  };
}

/** Of the sheet around a part, if there is one. It waits until it is shown, and while covered. */
export const SheetPhase = createContext<'waiting' | 'shown' | 'leaving' | undefined>(undefined);

export const SheetStackContext = createContext<SheetStack | null>(null);

export function useSheetStack(): SheetStack {
  const stack = use(SheetStackContext);
  if (!stack) throw new Error('A sheet needs a SheetHost above it.');
  return stack;
}
