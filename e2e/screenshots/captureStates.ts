import { test } from '@playwright/test';

import { runScenario, SCENARIOS } from '../scenarios';
import { AppPage } from '../support/AppPage';

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  test(scenarioName, async ({ page, locale }, { project }) => {
    const app = new AppPage(page, locale === 'es-US' ? 'es' : 'en');
    await runScenario(scenario, app, async (stateName) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await app.setColorScheme(colorScheme);
        await page.screenshot({
          path: `screenshots/${project.name}-${colorScheme}/${stateName}.png`,
          style: 'body > :not(#root) { display: none !important }',
        });
      }
    });
  });
}
