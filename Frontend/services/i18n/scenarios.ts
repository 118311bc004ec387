import type { DemoScenario } from '../domain';

interface ScenarioText {
  title: string;
  summary: string;
  machineName: string;
  briefing: string;
}

export const scenarioText = {
  listTitle: 'Practice jobs',
  formatOpenTool: (tool: string): string => `Open ${tool.toLowerCase()}`,
  factsTitle: 'At the demo machine',
  scenario: {
    basic: {
      title: 'Basic alignment',
      summary: 'Start here: the whole job',
      machineName: 'Cooling water pump',
      briefing: 'The motor is new. Measure it, then shim and move it into tolerance.',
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
      briefing: 'The motor rocks with its bolts loose. Find and shim the foot before you measure.',
    },
    hotPump: {
      title: 'Hot pump',
      summary: 'Align cold so that it runs true hot',
      machineName: 'Boiler feed pump',
      briefing: 'This pump grows as it heats up. Enter its temperatures to get a cold target.',
    },
    boltBound: {
      title: 'Bolt-bound',
      summary: 'The motor runs out of room',
      machineName: 'Transfer pump',
      briefing: 'The motor has few shims and little room at its bolts. Enter those limits before you move it.',
    },
  } satisfies Record<DemoScenario, ScenarioText>,
} as const;
