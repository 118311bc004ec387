export const homeText = {
  tagline: 'Shaft alignment',
  newAlignment: 'New alignment',
  library: 'Machine library',
  scan: 'Scan QR',
  videos: 'Videos',
  demo: 'Demo mode',
  scenarios: 'Demo scenarios',
  settings: 'Settings',
  resume: 'Resume',
  welcomeTitle: 'Align a motor to its pump',
  welcomeMessage:
    'A laser kit is two measuring units, S and M, that clamp on the shafts and send their readings by Bluetooth. Collinear turns three readings into shims and side moves.',
  demoOffer: 'No kit at hand? Practise the whole job on a simulated machine.',
  instrumentQuestion: 'What do you measure with?',
  tryDemo: 'Try Demo mode',
  dismissWelcome: 'Hide introduction',
  formatResumeLabel: (machineName: string): string => `Resume ${machineName}`,
} as const;
