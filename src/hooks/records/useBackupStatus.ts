import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useDependencies } from '../../contexts/DependenciesContext';
import type { BackupStatus } from '../../domain/backup/backupStatus';
import { loadBackupStatus } from '../../services/backup/lastBackup';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  const dependencies = useDependencies();
  return useQuery({ queryKey: ['backupStatus'], queryFn: () => loadBackupStatus(dependencies) });
}
