import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';
import type { Dependencies } from '../services/dependencies';

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
