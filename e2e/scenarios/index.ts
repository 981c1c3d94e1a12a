import * as dealScenarios from './dealScenarios';
import * as recordScenarios from './recordScenarios';
import * as settingsScenarios from './settingsScenarios';

export { runScenario } from './scenario';

export const SCENARIOS = { ...dealScenarios, ...recordScenarios, ...settingsScenarios };
