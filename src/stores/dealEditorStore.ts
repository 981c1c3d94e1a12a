import { createStore, type StoreApi } from 'zustand';

import { formatIsoDate } from '../domain/calendarDate';
import type { Deal, PartyRole } from '../domain/deal/types';
import type { FormBlocker } from '../domain/form/formBlockers';
import { createDealForm, formatFieldInput } from '../domain/form/formConversion';
import { applyDefaultSaleDate, setFieldValues } from '../domain/form/formEdits';
import type { DealForm, FieldName, FormStep } from '../domain/form/formFields';

export type DealSection = 'vehicle' | 'sale' | PartyRole;
export type AnchorName = FieldName | DealSection | `signature.${PartyRole}`;

export interface DealEditorState {
  /** The deal as last stored, or an empty one before the first save. */
  deal: Deal;
  form: DealForm;
  /** The `form` that `deal` was stored from. */
  savedForm: DealForm;
  /** The field being typed in. Its error waits until the user leaves it. */
  editingField: FieldName | null;
  /** The steps whose empty required fields show their error. */
  submittedSteps: FormStep[];
  scrollTarget: AnchorName | null;

  editForm(edit: (form: DealForm) => DealForm): void;
  setFieldText(fieldName: FieldName, text: string): void;
  finishEditing(fieldName: FieldName): void;
  revealBlocker(blocker: FormBlocker): void;
  setScrollTarget(scrollTarget: AnchorName | null): void;
}

export type DealEditorStore = StoreApi<DealEditorState>;

export function hasUnsavedChanges(state: DealEditorState): boolean {
  return state.form !== state.savedForm;
}

export function createDealEditorStore(deal: Deal): DealEditorStore {
  const savedForm = createDealForm(deal);
  const isUnsigned = Object.keys(deal.signatures).length === 0;
  return createStore<DealEditorState>((set, get) => ({
    deal,
    form: isUnsigned ? applyDefaultSaleDate(savedForm, formatIsoDate(new Date())) : savedForm,
    savedForm,
    editingField: null,
    submittedSteps: [],
    scrollTarget: null,

    editForm: (edit) => set({ form: edit(get().form) }),
    setFieldText: (fieldName, text) =>
      set({ form: setFieldValues(get().form, { [fieldName]: text }), editingField: fieldName }),
    finishEditing(fieldName) {
      const { form } = get();
      const text = formatFieldInput(fieldName, form.values[fieldName]);
      const isUnchanged = text === form.values[fieldName];
      set({
        editingField: null,
        form: isUnchanged ? form : { ...form, values: { ...form.values, [fieldName]: text } },
      });
    },
    revealBlocker: ({ step, fieldName }) =>
      set({
        editingField: null,
        submittedSteps: [...get().submittedSteps, step],
        scrollTarget: fieldName,
      }),
    setScrollTarget: (scrollTarget) => set({ scrollTarget }),
  }));
}
