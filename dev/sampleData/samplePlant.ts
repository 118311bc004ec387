import { type CouplingValues, DEFAULT_CORRECTION_SETUP, type Machine } from '../../Frontend/services/domain';

export interface SampleJob {
  ageDays: number;
  /** The true pose at the first measurement. */
  asFound: CouplingValues;
  /** The true pose after correcting; omitted for a check without a correction. */
  asLeft?: CouplingValues;
  /** `live`: finished without re-measuring. `abandoned`: no report. */
  ending?: 'live' | 'abandoned';
}

export interface SampleMachine {
  fields: Pick<Machine, 'name' | 'tag'> & Partial<Machine>;
  /** Oldest first. */
  jobs: SampleJob[];
}

function createPose(vOffsetMm: number, vAngle: number, hOffsetMm: number, hAngle: number): CouplingValues {
  return { vOffsetMm, vAngle, hOffsetMm, hAngle };
}

export const SAMPLE_PLANT: readonly SampleMachine[] = [
  {
    // Its motor settles between jobs.
    fields: {
      name: 'Boiler feed pump A',
      tag: 'P-101A',
      location: 'Boiler house',
      rpm: 2950,
      qrValue: 'PMP-0101',
      notes: 'Grout is cracked under the motor end of the baseplate. Foot bolts: M20, 30 mm socket.',
      distances: { sToM: 280, couplingToM: 110, mToFrontFeet: 240, frontToRearFeet: 457 },
    },
    jobs: [
      { ageDays: 372, asFound: createPose(-0.16, 0.05, 0.18, -0.09), asLeft: createPose(0.01, 0.01, -0.02, 0.02) },
      { ageDays: 281, asFound: createPose(-0.12, 0.02, -0.03, 0.03), asLeft: createPose(0.02, -0.01, 0.01, 0.01) },
      { ageDays: 190, asFound: createPose(-0.17, -0.03, 0.03, 0.02), asLeft: createPose(-0.01, 0.02, 0.02, -0.01) },
      { ageDays: 97, asFound: createPose(-0.23, -0.04, 0.04, -0.02), asLeft: createPose(0.03, 0.01, -0.01, 0.02) },
      { ageDays: 6, asFound: createPose(-0.28, -0.09, -0.02, 0.03), asLeft: createPose(0.02, -0.02, 0.01, 0.01) },
    ],
  },
  {
    fields: {
      name: 'Boiler feed pump B',
      tag: 'P-101B',
      location: 'Boiler house',
      rpm: 2950,
      qrValue: 'PMP-0102',
      distances: { sToM: 280, couplingToM: 110, mToFrontFeet: 240, frontToRearFeet: 457 },
    },
    jobs: [
      { ageDays: 371, asFound: createPose(0.21, -0.11, -0.09, 0.04), asLeft: createPose(0.02, 0.01, -0.01, 0.02) },
      { ageDays: 189, asFound: createPose(0.03, 0.02, -0.02, 0.01) },
      { ageDays: 7, asFound: createPose(0.01, 0.02, -0.03, 0.02) },
    ],
  },
  {
    fields: {
      name: 'Cooling water pump 1',
      tag: 'P-210',
      location: 'Cooling tower',
      rpm: 1480,
      qrValue: 'PMP-0210',
      notes: 'Bolt-bound at the rear feet. Bring undercut bolts.',
      distances: { sToM: 340, couplingToM: 170, mToFrontFeet: 310, frontToRearFeet: 610 },
    },
    jobs: [{ ageDays: 41, asFound: createPose(0.31, 0.06, -0.42, 0.19), asLeft: createPose(0.04, 0.02, -0.06, 0.12) }],
  },
  {
    fields: {
      name: 'Hot oil pump',
      tag: 'P-330',
      location: 'Heater bay',
      rpm: 2970,
      qrValue: 'PMP-0330',
      distances: { sToM: 360, couplingToM: 150, mToFrontFeet: 190, frontToRearFeet: 349 },
      toleranceOverride: { offsetMm: 0.05, angleMmPer100: 0.05 },
      correctionSetup: {
        ...DEFAULT_CORRECTION_SETUP,
        target: { kind: 'coupling', values: createPose(0.25, 0, 0, 0) },
        couplingDiameterMm: 160,
      },
    },
    jobs: [
      {
        ageDays: 118,
        asFound: createPose(0.03, 0.02, 0.08, -0.03),
        asLeft: createPose(0.24, 0.01, 0.02, -0.01),
        ending: 'live',
      },
    ],
  },
  {
    fields: {
      name: 'Condensate pump',
      tag: 'P-120',
      location: 'Turbine hall',
      rpm: 1460,
      distances: { sToM: 220, couplingToM: 90, mToFrontFeet: 160, frontToRearFeet: 254 },
    },
    jobs: [
      {
        ageDays: 204,
        asFound: createPose(-0.26, 0.13, 0.11, 0.05),
        asLeft: createPose(-0.03, 0.02, 0.04, 0.01),
        ending: 'live',
      },
      { ageDays: 12, asFound: createPose(-0.05, 0.03, 0.15, 0.03), ending: 'abandoned' },
    ],
  },
  {
    fields: {
      name: 'Induced draught fan',
      tag: 'F-401',
      location: 'Boiler house roof',
      rpm: 990,
      qrValue: 'FAN-0401',
      distances: { sToM: 420, couplingToM: 200, mToFrontFeet: 380, frontToRearFeet: 800 },
    },
    jobs: [{ ageDays: 3, asFound: createPose(0.34, -0.08, 0.12, 0.22) }],
  },
  { fields: { name: 'Fire water pump', tag: 'P-900', location: 'Pump house', rpm: 2940 }, jobs: [] },
];
