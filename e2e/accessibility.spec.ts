import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { runScenario, SCENARIOS } from './scenarios';
import { AppPage } from './support/AppPage';

async function listSeriousViolations(page: Page) {
  // The elements outside #root belong to the preview and to Metro.
  const { violations } = await new AxeBuilder({ page }).include('#root').setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  test(`axe reports no serious violation in ${scenarioName}`, async ({ page }) => {
    const app = new AppPage(page);
    await runScenario(scenario, app, async (stateName) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await app.setColorScheme(colorScheme);
        expect.soft(await listSeriousViolations(page), `${stateName}, ${colorScheme}`).toEqual([]);
      }
    });
  });
}
