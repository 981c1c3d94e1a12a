import type { AppPage } from '../support/AppPage';

/** Called in each state. It first waits for `expectedText` and scrolls it into view. */
export type InspectState = (stateName: string, expectedText: string | RegExp) => Promise<void>;

/** Leads the app through a series of states, for the accessibility check and the screenshots. */
export type Scenario = (app: AppPage, inspectState: InspectState) => Promise<void>;

const ANIMATION_DURATION_MS = 400;

export async function runScenario(
  scenario: Scenario,
  app: AppPage,
  onState: (stateName: string) => Promise<unknown>,
) {
  // Metro's socket would reload the page whenever a file is saved.
  await app.page.routeWebSocket(/.*/, () => {});
  await scenario(app, async (stateName, expectedText) => {
    await app.expectText(expectedText);
    await app.page.waitForTimeout(ANIMATION_DURATION_MS);
    await app.getText(expectedText).scrollIntoViewIfNeeded();
    await onState(stateName);
  });
}
