import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { getEditorPath } from './navigation';
import { useAction } from './useAction';
import { useTranslations } from './useTranslations';
import { useDependencies } from '../contexts/DependenciesContext';
import { cleanUpStorage } from '../services/deleteData';
import { logHandledError } from '../services/logHandledError';
import { recoverPendingPhoto } from '../services/pickPhoto';

/** Resumes a photo that Android interrupted, then cleans up storage, which includes its cache. */
export function useLaunchTasks(): void {
  const t = useTranslations();
  const dependencies = useDependencies();

  const launchAction = useAction(async () => {
    try {
      const request = await recoverPendingPhoto(dependencies);
      if (request)
        router.push(
          getEditorPath(request.dealId, request.photoKind === 'title' ? 'review' : 'signatures'),
        );
    } finally {
      cleanUpStorage(dependencies).catch(logHandledError);
    }
  }, t.errors.photoFailed);

  const startLaunchTasks = useEffectEvent(launchAction.start);
  useEffect(() => startLaunchTasks(), []);
}
