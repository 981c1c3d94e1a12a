import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '../contexts/DependenciesContext';
import { loadPhoto } from '../services/dealPhotos';

export function usePhoto(photoPath: string) {
  const dependencies = useDependencies();
  // A stored file never changes.
  return useQuery({
    queryKey: ['photo', photoPath],
    queryFn: () => loadPhoto(dependencies, photoPath),
    staleTime: 'static',
  });
}
