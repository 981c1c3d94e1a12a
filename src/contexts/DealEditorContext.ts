import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from './useRequiredContext';
import type { DealEditorState, DealEditorStore } from '../stores/dealEditorStore';

export const DealEditorContext = createContext<DealEditorStore | null>(null);

/** Returns the store itself, for event handlers. It causes no render. */
export function useDealEditorStore(): DealEditorStore {
  return useRequiredContext(DealEditorContext, 'DealEditorContext');
}

/** Renders the caller only when the value that `selectValue` returns changes. */
export function useDealEditor<Value>(selectValue: (state: DealEditorState) => Value): Value {
  return useStore(useDealEditorStore(), selectValue);
}
