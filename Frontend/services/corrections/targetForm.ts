import { EXPANSION_PPM_PER_K, findMaterial, MATERIALS, needsStationaryDistances } from '../alignment';
import {
  type CorrectionSetup,
  COUPLING_KEYS,
  type CouplingKey,
  type LengthUnit,
  type Support,
  SUPPORTS,
  type TargetSpec,
  type ThermalSpec,
} from '../domain';
import { alignmentText, getCouplingQuantity } from '../i18n/alignment';
import { targetText } from '../i18n/corrections';
import { buildRecord } from '../utils/records';
import { createStationaryDistanceFields, readStationaryDistances, type StationaryDistanceFields } from './limitsForm';
import { getFullSupportLabel } from './summary';
import { EXPANSION_UNITS, TEMPERATURE_UNITS } from './temperature';
import {
  collectInitialTexts,
  createLinearField,
  createQuantityField,
  type FormField,
  type FormReader,
  type ToolForm,
} from './toolForm';

export const TARGET_KINDS = ['none', 'coupling', 'growth', 'temperature'] as const;
export const MACHINE_ROLES = ['stationary', 'movable'] as const;
export type MachineRole = (typeof MACHINE_ROLES)[number];

/** Far above any real target, and low enough to catch a value typed in mil or µm. */
const MAX_TARGET_MM = 10;
const MAX_TARGET_ANGULARITY = 2;
const MAX_SIZE_MM = 5000;
const TEMPERATURE_RANGE_CELSIUS = { min: -200, max: 650 };
const EXPANSION_RANGE_PPM_PER_K = { min: 0.9, max: 180 };

export interface ThermalFields {
  /** Holds a `Material`, or "other" for a typed coefficient. */
  materialName: string;
  numbers: Record<keyof ThermalSpec, FormField>;
}

export type TargetInput = Pick<CorrectionSetup, 'target' | 'stationaryDistances' | 'couplingDiameterMm'>;

export interface TargetForm extends ToolForm<TargetInput> {
  couplingFields: Record<CouplingKey, FormField>;
  growthFields: Record<Support, FormField>;
  thermalFields: Record<MachineRole, ThermalFields>;
  distanceFields: StationaryDistanceFields;
  diameterField: FormField;
  readTarget: (reader: FormReader) => TargetSpec | null;
}

function createThermalFields(role: MachineRole, stored: ThermalSpec | undefined, unit: LengthUnit): ThermalFields {
  const createTemperatureField = (key: keyof ThermalSpec, label: string): FormField =>
    createLinearField(`${role}-${key}`, label, {
      unit: TEMPERATURE_UNITS[unit],
      ...TEMPERATURE_RANGE_CELSIUS,
      storedValue: stored?.[key],
    });
  return {
    materialName: `${role}-material`,
    numbers: {
      expansionPpmPerK: createLinearField(`${role}-expansion`, targetText.expansion, {
        unit: EXPANSION_UNITS[unit],
        ...EXPANSION_RANGE_PPM_PER_K,
        storedValue: stored?.expansionPpmPerK,
      }),
      heightMm: createQuantityField(`${role}-height`, targetText.height, {
        quantity: 'distance',
        unit,
        sign: 'positive',
        max: MAX_SIZE_MM,
        storedValue: stored?.heightMm,
      }),
      coldCelsius: createTemperatureField('coldCelsius', targetText.cold),
      frontHotCelsius: createTemperatureField('frontHotCelsius', targetText.frontHot),
      rearHotCelsius: createTemperatureField('rearHotCelsius', targetText.rearHot),
    },
  };
}

function readThermalSpec({ texts, readNumber }: FormReader, { materialName, numbers }: ThermalFields): ThermalSpec {
  const material = MATERIALS.find((candidate) => candidate === texts[materialName]);
  return {
    expansionPpmPerK: material ? EXPANSION_PPM_PER_K[material] : readNumber(numbers.expansionPpmPerK),
    heightMm: readNumber(numbers.heightMm),
    coldCelsius: readNumber(numbers.coldCelsius),
    frontHotCelsius: readNumber(numbers.frontHotCelsius),
    rearHotCelsius: readNumber(numbers.rearHotCelsius),
  };
}

export function createTargetForm(
  { target, stationaryDistances, couplingDiameterMm }: TargetInput,
  unit: LengthUnit,
): TargetForm {
  const getThermalSpec = (role: MachineRole): ThermalSpec | undefined =>
    target?.kind === 'temperature' ? target[role] : undefined;
  const couplingFields = buildRecord(COUPLING_KEYS, (key) => {
    const quantity = getCouplingQuantity(key);
    const max = quantity === 'length' ? MAX_TARGET_MM : MAX_TARGET_ANGULARITY;
    const storedValue = target?.kind === 'coupling' ? target.values[key] : null;
    return createQuantityField(key, alignmentText.couplingValue[key], {
      quantity,
      unit,
      sign: 'any',
      max,
      storedValue,
    });
  });
  const growthFields = buildRecord(SUPPORTS, (support) => {
    const storedValue = target?.kind === 'growth' ? target.growthMm[support] : null;
    return createQuantityField(support, getFullSupportLabel(support), {
      quantity: 'length',
      unit,
      sign: 'any',
      max: MAX_TARGET_MM,
      storedValue,
    });
  });
  const thermalFields = buildRecord(MACHINE_ROLES, (role) => createThermalFields(role, getThermalSpec(role), unit));
  const distanceFields = createStationaryDistanceFields(stationaryDistances, unit);
  const diameterField = createQuantityField('couplingDiameter', targetText.couplingDiameter, {
    quantity: 'distance',
    unit,
    sign: 'positive',
    max: MAX_SIZE_MM,
    storedValue: couplingDiameterMm,
  });

  function readTarget(reader: FormReader): TargetSpec | null {
    const readNumberOrZero = (field: FormField): number => reader.readOptionalNumber(field) ?? 0;
    switch (reader.texts.kind) {
      case 'coupling':
        return { kind: 'coupling', values: buildRecord(COUPLING_KEYS, (key) => readNumberOrZero(couplingFields[key])) };
      case 'growth':
        // A blank is not taken as 0: that would tilt a machine of which only one end was entered.
        return {
          kind: 'growth',
          growthMm: buildRecord(SUPPORTS, (support) => reader.readNumber(growthFields[support])),
        };
      case 'temperature':
        return {
          kind: 'temperature',
          ...buildRecord(MACHINE_ROLES, (role) => readThermalSpec(reader, thermalFields[role])),
        };
      default:
        return null;
    }
  }

  const fieldGroups = [
    couplingFields,
    growthFields,
    distanceFields,
    thermalFields.movable.numbers,
    thermalFields.stationary.numbers,
  ];
  const materialEntries = MACHINE_ROLES.map((role): [string, string] => {
    const spec = getThermalSpec(role);
    return [thermalFields[role].materialName, spec ? (findMaterial(spec.expansionPpmPerK) ?? 'other') : 'castIron'];
  });
  return {
    couplingFields,
    growthFields,
    thermalFields,
    distanceFields,
    diameterField,
    readTarget,
    initialTexts: {
      kind: target?.kind ?? 'none',
      ...Object.fromEntries(materialEntries),
      ...collectInitialTexts([diameterField, ...fieldGroups.flatMap((group) => Object.values<FormField>(group))]),
    },
    buildValue(reader) {
      const enteredTarget = readTarget(reader);
      return {
        target: enteredTarget,
        stationaryDistances: needsStationaryDistances(enteredTarget)
          ? readStationaryDistances(reader, distanceFields)
          : stationaryDistances,
        couplingDiameterMm: reader.readOptionalNumber(diameterField),
      };
    },
  };
}
