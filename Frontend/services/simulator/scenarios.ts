import type { DemoScenario } from '../domain';
import type { SimulatorChanges } from './simulator';

// STUB
export function getScenarioState(_scenario: DemoScenario): SimulatorChanges {
  return { kit: { noiseMm: 0.001 } };
}
