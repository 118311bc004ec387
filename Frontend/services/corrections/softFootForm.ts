import { getFootPositions, mapPair, MOVABLE_SUPPORTS, predictPose, sortShims, sumShims } from '../alignment';
import {
  type AlignmentSession,
  createUnobservedPose,
  FEET,
  type Foot,
  type FootValues,
  getFootPair,
  type LengthUnit,
  MAX_STACK_LENGTH,
} from '../domain';
import { softFootText } from '../i18n/softFoot';
import type { CorrectionData } from '../session/correctionProgress';
import type { SessionEvent } from '../session/sessionReducer';
import { collectInitialTexts, createQuantityField, type FormField, type ToolForm } from './toolForm';

const MAX_GAP_MM = 5;
const MAX_LIMIT_MM = 1;

export interface SoftFootInput {
  gapsMm: FootValues;
  limitMm: number;
}

export interface SoftFootForm extends ToolForm<SoftFootInput> {
  /** Each is named after its foot. */
  gapFields: (FormField & { foot: Foot })[];
  limitField: FormField;
}

export function createSoftFootForm({ setup, log }: CorrectionData, unit: LengthUnit): SoftFootForm {
  const gapFields = FEET.map((foot) => {
    const rule = {
      quantity: 'length',
      unit,
      sign: 'nonNegative',
      max: MAX_GAP_MM,
      storedValue: log.footGapsMm[foot],
    } as const;
    return { ...createQuantityField(foot, softFootText.foot[foot], rule), foot };
  });
  const limitField = createQuantityField('limit', softFootText.limit, {
    quantity: 'length',
    unit,
    sign: 'positive',
    max: MAX_LIMIT_MM,
    storedValue: setup.softFootLimitMm,
  });
  return {
    gapFields,
    limitField,
    initialTexts: collectInitialTexts([...gapFields, limitField]),
    buildValue({ readNumber, readOptionalNumber }) {
      const gapsMm: FootValues = {};
      for (const field of gapFields) {
        const gapMm = readOptionalNumber(field);
        if (gapMm !== null) gapsMm[field.foot] = gapMm;
      }
      return { gapsMm, limitMm: readNumber(limitField) };
    },
  };
}

export function omitFoot<Value>(values: Partial<Record<Foot, Value>>, foot: Foot): Partial<Record<Foot, Value>> {
  return Object.fromEntries(Object.entries(values).filter(([key]) => key !== foot));
}

/**
 * The events that record `addedMm` under `foot`. That foot must be checked again, and since the shim moves the
 * shaft, so must any measurement.
 */
export function listSoftFootFixEvents(
  session: AlignmentSession,
  { gapsMm, limitMm }: SoftFootInput,
  foot: Foot,
  addedMm: number[],
): SessionEvent[] {
  const { correctionSetup: setup, correctionLog: log } = session;
  const measurement = session.measurements.at(-1);
  // Moving the origin keeps this rise from being counted as a change of the pair's stack.
  const risesMm = mapPair(MOVABLE_SUPPORTS, (support) => (support === getFootPair(foot) ? sumShims(addedMm) / 2 : 0));
  const originPose = measurement
    ? predictPose(
        { pose: log.originPose ?? measurement.values, feet: getFootPositions(measurement.distances), setup },
        'vertical',
        MOVABLE_SUPPORTS,
        risesMm,
      )
    : null;
  const footShimsMm = sortShims([...(setup.softFootShimsMm[foot] ?? []), ...addedMm].slice(-MAX_STACK_LENGTH));
  const dataEvent: SessionEvent = {
    type: 'correctionDataChanged',
    setup: { softFootLimitMm: limitMm, softFootShimsMm: { ...setup.softFootShimsMm, [foot]: footShimsMm } },
    log: {
      footGapsMm: omitFoot(gapsMm, foot),
      footLiftsMm: omitFoot(log.footLiftsMm, foot),
      softFootFixes: [...log.softFootFixes, { foot, gapMm: gapsMm[foot] ?? 0, addedMm }],
      originPose,
      trackedPose: originPose && createUnobservedPose(log.trackedPose?.pose ?? originPose),
      prediction: null,
    },
  };
  if (!measurement) return [dataEvent, { type: 'readingsDiscarded' }];
  return [
    { type: 'correctionStarted' },
    { type: 'liveValuesRecorded', values: null },
    { type: 'measurementRequested' },
    dataEvent,
  ];
}
