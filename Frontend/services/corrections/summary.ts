import {
  computeSupportGrowth,
  computeTargetValues,
  findMaterial,
  getFootPositions,
  isStationarySupport,
  needsStationaryDistances,
} from '../alignment';
import {
  type AlignmentSession,
  type CorrectionSetup,
  COUPLING_KEYS,
  type CouplingValues,
  FEET,
  type InstrumentDistances,
  type LengthUnit,
  LIMIT_KEYS,
  type MoveLimits,
  PLANES,
  PRE_CHECKS,
  type StationaryDistances,
  type Support,
  type SupportPair,
  SUPPORTS,
  type TargetSpec,
  type ThermalSpec,
} from '../domain';
import { alignmentText, describeCouplingValue, getSupportLabel } from '../i18n/alignment';
import { limitsText, preCheckText, targetText, toolsText } from '../i18n/corrections';
import { describeShimChange, describeShims, shimText } from '../i18n/shims';
import { softFootText } from '../i18n/softFoot';
import type { ReportRow, ReportSection } from '../report/reportSection';
import { formatDistance, formatLength } from '../units';
import { EXPANSION_UNITS, formatLinearValue, TEMPERATURE_UNITS } from './temperature';
import { describeToolStatus } from './toolStatus';

type CorrectionRecord = Pick<AlignmentSession, 'correctionSetup' | 'correctionLog'>;

/** Always names the machine. */
export function getFullSupportLabel(support: Support): string {
  return getSupportLabel(support, SUPPORTS);
}

export function describeSupportPair([first, second]: SupportPair): string {
  return limitsText.formatSupportPair(getFullSupportLabel(first), getFullSupportLabel(second));
}

export function describeGrowth(growthMm: number, unit: LengthUnit): string {
  return targetText.formatGrowth(formatLength(Math.abs(growthMm), unit), growthMm >= 0);
}

export function describeThermalSpec(role: 'movable' | 'stationary', spec: ThermalSpec, unit: LengthUnit): ReportRow {
  const material = findMaterial(spec.expansionPpmPerK);
  const formatTemperature = (celsius: number): string => formatLinearValue(celsius, TEMPERATURE_UNITS[unit]);
  const value = targetText.formatThermalSpec(
    material ? targetText.material[material] : formatLinearValue(spec.expansionPpmPerK, EXPANSION_UNITS[unit]),
    formatDistance(spec.heightMm, unit),
    formatTemperature(spec.coldCelsius),
    formatTemperature(spec.frontHotCelsius),
    formatTemperature(spec.rearHotCelsius),
  );
  return { label: alignmentText[`${role}Machine`], value };
}

function describeCouplingTarget(values: CouplingValues, unit: LengthUnit): ReportRow[] {
  return COUPLING_KEYS.map((key) => ({
    label: alignmentText.couplingValue[key],
    value: describeCouplingValue(key, values[key], unit),
  }));
}

function describeSupportGrowth(growthMm: Record<Support, number>, unit: LengthUnit): ReportRow[] {
  return SUPPORTS.map((support) => ({
    label: getFullSupportLabel(support),
    value: describeGrowth(growthMm[support], unit),
  }));
}

function prefixLabels(prefix: string, rows: ReportRow[]): ReportRow[] {
  return rows.map(({ label, value }) => ({ label: toolsText.formatFieldLabel(prefix, label), value }));
}

function describeTarget(target: TargetSpec | null, unit: LengthUnit): ReportRow[] {
  if (!target) return [];
  const rows: ReportRow[] = [{ label: targetText.kindLabel, value: targetText.kind[target.kind] }];
  if (target.kind === 'coupling')
    return [...rows, ...prefixLabels(alignmentText.target, describeCouplingTarget(target.values, unit))];
  if (target.kind === 'temperature') {
    rows.push(
      describeThermalSpec('stationary', target.stationary, unit),
      describeThermalSpec('movable', target.movable, unit),
    );
  }
  return [...rows, ...prefixLabels(targetText.growth, describeSupportGrowth(computeSupportGrowth(target), unit))];
}

/** What follows from a target's input: the growth and, once `distances` are known, the cold target. */
export function describeTargetPreview(
  setup: Pick<CorrectionSetup, 'target' | 'stationaryDistances'>,
  distances: InstrumentDistances | null,
  unit: LengthUnit,
): ReportSection[] {
  const { target } = setup;
  if (!target || target.kind === 'coupling') return [];
  const values = distances && computeTargetValues(setup, getFootPositions(distances));
  return [
    ...(target.kind === 'temperature'
      ? [{ title: targetText.growth, rows: describeSupportGrowth(computeSupportGrowth(target), unit) }]
      : []),
    ...(values ? [{ title: targetText.resultTitle, rows: describeCouplingTarget(values, unit) }] : []),
  ];
}

export function describeStationaryDistances(distances: StationaryDistances | null, unit: LengthUnit): ReportRow[] {
  if (!distances) return [];
  return (['couplingToFrontFeet', 'frontToRearFeet'] as const).map((key) => ({
    label: limitsText.stationaryDistance[key],
    value: formatDistance(distances[key], unit),
  }));
}

export function describeLimits(
  limits: MoveLimits,
  unit: LengthUnit,
  supports: readonly Support[] = SUPPORTS,
): ReportRow[] {
  return supports.flatMap((support) => {
    const parts = LIMIT_KEYS.flatMap((key) => {
      const valueMm = limits[support][key];
      return valueMm === null ? [] : [`${formatLength(valueMm, unit)} ${limitsText.limitSuffix[key]}`];
    });
    return parts.length > 0 ? [{ label: getFullSupportLabel(support), value: parts.join(', ') }] : [];
  });
}

function describeStacks({ shimStacksMm, softFootShimsMm }: CorrectionSetup, unit: LengthUnit): ReportRow[] {
  const createRows = (label: string, sizesMm: number[] | undefined): ReportRow[] =>
    sizesMm ? [{ label, value: describeShims(sizesMm, unit) }] : [];
  return [
    ...SUPPORTS.flatMap((support) =>
      createRows(toolsText.formatFieldLabel(getFullSupportLabel(support), shimText.stackLabel), shimStacksMm[support]),
    ),
    ...FEET.flatMap((foot) => createRows(softFootText.formatShimLabel(softFootText.foot[foot]), softFootShimsMm[foot])),
  ];
}

/** What a machine remembers for its next job; empty when no tool was used. */
export function describeCorrectionSetup(setup: CorrectionSetup, unit: LengthUnit): ReportRow[] {
  const { couplingDiameterMm } = setup;
  return [
    ...describeTarget(setup.target, unit),
    ...(couplingDiameterMm
      ? [{ label: targetText.couplingDiameter, value: formatDistance(couplingDiameterMm, unit) }]
      : []),
    ...describeStationaryDistances(setup.stationaryDistances, unit),
    ...describeLimits(setup.limits, unit),
    ...describeStacks(setup, unit),
  ];
}

function describePreChecks({ correctionLog: { completedPreChecks } }: CorrectionRecord): ReportSection {
  const rows = PRE_CHECKS.map((check) => ({
    label: preCheckText.title[check],
    value: completedPreChecks.includes(check) ? preCheckText.done : preCheckText.notDone,
  }));
  return { title: toolsText.preChecks, rows: completedPreChecks.length > 0 ? rows : [] };
}

function describeSoftFoot(session: CorrectionRecord, unit: LengthUnit): ReportSection {
  const { correctionSetup: setup, correctionLog: log } = session;
  const title = toolsText.softFoot;
  const columns = [
    { heading: softFootText.lift, valuesMm: log.footLiftsMm },
    { heading: softFootText.gap, valuesMm: log.footGapsMm },
  ].filter(({ valuesMm }) => Object.keys(valuesMm).length > 0);
  if (columns.length === 0 && log.softFootFixes.length === 0) return { title };

  const formatCell = (valueMm: number | undefined): string =>
    valueMm === undefined ? softFootText.notChecked : formatLength(valueMm, unit);
  const table = {
    columns: [softFootText.footColumn, ...FEET.map((foot) => softFootText.foot[foot])],
    rows: columns.map((column) => [column.heading, ...FEET.map((foot) => formatCell(column.valuesMm[foot]))]),
  };
  const rows = [
    ...log.softFootFixes.map(({ foot, gapMm, addedMm }) => ({
      label: softFootText.foot[foot],
      value: softFootText.formatFixRecord(formatLength(gapMm, unit), describeShims(addedMm, unit)),
    })),
    { label: softFootText.limit, value: formatLength(setup.softFootLimitMm, unit) },
    {
      label: alignmentText.asLeft,
      value: describeToolStatus(session, 'softFoot') ?? softFootText.notChecked,
    },
  ];
  return { title, table: columns.length > 0 ? table : undefined, rows };
}

function describeMoveLimits(
  { correctionSetup: setup, correctionLog: log }: CorrectionRecord,
  unit: LengthUnit,
): ReportSection {
  const lockRows = PLANES.filter((plane) => log.movedSupports[plane].some(isStationarySupport)).map((plane) => ({
    label: limitsText.movedFeet[plane],
    value: describeSupportPair(log.movedSupports[plane]),
  }));
  const distanceRows = lockRows.length > 0 ? describeStationaryDistances(setup.stationaryDistances, unit) : [];
  return {
    title: toolsText.limits,
    rows: [...describeLimits(log.statedLimits ?? setup.limits, unit), ...distanceRows, ...lockRows],
  };
}

/** The report's account of the tools that a job used. */
export function describeCorrections(session: CorrectionRecord, unit: LengthUnit): ReportSection[] {
  const { correctionSetup: setup, correctionLog: log } = session;
  const changeRows = log.shimChanges.map((change) => ({
    label: getFullSupportLabel(change.support),
    value: describeShimChange(change, unit).join('. '),
  }));
  const distanceRows = needsStationaryDistances(setup.target)
    ? describeStationaryDistances(setup.stationaryDistances, unit)
    : [];
  return [
    describePreChecks(session),
    describeSoftFoot(session, unit),
    { title: toolsText.targets, rows: [...describeTarget(setup.target, unit), ...distanceRows] },
    describeMoveLimits(session, unit),
    { title: shimText.changesTitle, rows: changeRows },
    { title: shimText.stacksTitle, rows: describeStacks(setup, unit) },
  ].filter(({ rows = [] }) => rows.length > 0);
}
