import type { DemoScenario } from '../domain';

interface ScenarioText {
  title: string;
  summary: string;
  machineName: string;
  briefing: string;
}

export const scenarioText = {
  listTitle: 'Practice jobs',
  factsTitle: 'At the demo machine',
  scenario: {
    basic: {
      title: 'Basic alignment',
      summary: 'Start here: measure, shim, move, report',
      machineName: 'Cooling water pump',
      briefing: 'The motor has just been replaced. Measure it, then shim and move it into tolerance.',
    },
    tightSpace: {
      title: 'Tight space',
      summary: 'The shaft turns through only 65°',
      machineName: 'Sump pump',
      briefing: 'Pipework stops the brackets before 2 o’clock. Side moves will be estimates, so re-measure after them.',
    },
    softFoot: {
      title: 'Soft foot',
      summary: 'One foot does not sit flat',
      machineName: 'Booster pump',
      briefing: 'The motor rocks with its bolts loose. Open Soft foot, then find and shim the foot before you measure.',
    },
    hotPump: {
      title: 'Hot pump',
      summary: 'Align cold so that it runs true hot',
      machineName: 'Boiler feed pump',
      briefing:
        'This pump grows as it heats up. Open Thermal growth and targets, and enter the temperatures shown there.',
    },
    boltBound: {
      title: 'Bolt-bound',
      summary: 'The motor runs out of room',
      machineName: 'Transfer pump',
      briefing:
        'The motor has few shims and little room at its bolts. Open Move limits, and enter the values shown there.',
    },
  } satisfies Record<DemoScenario, ScenarioText>,
} as const;
