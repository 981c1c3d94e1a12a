import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { Deal } from '../../domain/deal/types';
import { formatFieldInput } from '../../domain/form/formConversion';
import {
  COST_KEYS,
  createCostInputs,
  hasCostChanges,
  parseCostInputs,
  validateCost,
  type CostKey,
} from '../../domain/report/costInputs';
import { saveDealCosts } from '../../services/report/saveDealCosts';
import { navigateBack } from '../navigation';
import { useAction } from '../useAction';
import { useTranslations } from '../useTranslations';

export function useCostsForm(deal: Deal) {
  const t = useTranslations();
  const dependencies = useDependencies();
  const [inputs, setInputs] = useState(() => createCostInputs(deal));
  /** Shows no error yet, because `3,8` is invalid on the way to `3,850`. */
  const [editedKey, setEditedKey] = useState<CostKey | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const inputRefs = {
    purchaseCost: useRef<TextInput>(null),
    repairsAndFees: useRef<TextInput>(null),
  };
  const costs = parseCostInputs(inputs);
  const hasUnsavedChanges = !isSaved && hasCostChanges(inputs, deal);

  // Leaves after the render that releases `UnsavedChangesGuard`.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  const saveAction = useAction(async () => {
    setEditedKey(null);
    const invalidKey = COST_KEYS.find((key) => validateCost(inputs[key]));
    if (invalidKey) {
      inputRefs[invalidKey].current?.focus();
      return;
    }
    if (hasUnsavedChanges) await saveDealCosts(dependencies, deal.id, costs);
    setIsSaved(true);
  }, t.errors.saveFailed);

  function changeInput(key: CostKey, text: string) {
    setEditedKey(key);
    setInputs((current) => ({ ...current, [key]: text }));
  }

  function finishInput(key: CostKey) {
    setEditedKey(null);
    setInputs((current) => ({ ...current, [key]: formatFieldInput('salePrice', current[key]) }));
  }

  const getError = (key: CostKey) => (key === editedKey ? null : validateCost(inputs[key]));

  return {
    inputs,
    inputRefs,
    costs,
    hasUnsavedChanges,
    saveAction,
    changeInput,
    finishInput,
    getError,
  };
}
