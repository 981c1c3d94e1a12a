import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { advanceTime } from './interactions';
import { createTestDependencies, type TestDependencies } from './testDependencies';
import { AppProviders } from '../src/AppProviders';
import type { Deal } from '../src/domain/deal/types';

/** Launches the app, with its real routes and SQL, on the fake adapters of `dependencies`. */
export async function launchApp(dependencies: TestDependencies, initialUrl = '/') {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders adapters={dependencies}>{children}</AppProviders>,
  });
  await advanceTime();
}

/** Launches the app on new fake adapters that hold `deals`, and returns them. */
export async function renderApp({
  deals = [],
  initialUrl = '/',
}: { deals?: Deal[]; initialUrl?: string } = {}) {
  const dependencies = await createTestDependencies(deals);
  await launchApp(dependencies, initialUrl);
  return dependencies;
}

/** Ends the app without warning and launches it again. */
export async function restartApp(dependencies: TestDependencies) {
  screen.unmount();
  await launchApp(dependencies);
}
