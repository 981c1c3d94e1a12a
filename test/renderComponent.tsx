import { render, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { advanceTime } from './interactions';
import { AppProviders } from '../src/AppProviders';

/** Renders `element` inside the app's providers, without the router. */
export async function renderComponent(element: ReactElement, givenAdapters?: FakeAdapters) {
  const adapters = givenAdapters ?? (await createFakeAdapters());
  jest.useFakeTimers();
  render(element, {
    wrapper: ({ children }) => <AppProviders adapters={adapters}>{children}</AppProviders>,
  });
  await advanceTime();
  return { adapters, user: userEvent.setup() };
}
