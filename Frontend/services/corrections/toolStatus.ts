import { classifySoftFoot, isStationarySupport, mergeFootValues } from '../alignment';
import { type AlignmentSession, FEET, LIMIT_KEYS, PRE_CHECKS, SUPPORTS } from '../domain';
import { targetText, toolsText } from '../i18n/corrections';
import { softFootText } from '../i18n/softFoot';

export type ToolName = 'preChecks' | 'softFoot' | 'targets' | 'limits' | 'lockedFeet' | 'shims' | 'whatIf';

/** One line on what `tool` holds for this job; null while it is unused. */
export function describeToolStatus(
  { correctionSetup: setup, correctionLog: log }: Pick<AlignmentSession, 'correctionSetup' | 'correctionLog'>,
  tool: ToolName,
): string | null {
  const describeProgress = (doneCount: number, totalCount: number): string | null =>
    doneCount > 0 ? toolsText.formatProgress(doneCount, totalCount) : null;
  switch (tool) {
    case 'preChecks':
      return describeProgress(log.completedPreChecks.length, PRE_CHECKS.length);
    case 'softFoot': {
      const valuesMm = mergeFootValues(log.footLiftsMm, log.footGapsMm);
      const pattern = classifySoftFoot(valuesMm, setup.softFootLimitMm);
      return pattern ? softFootText.pattern[pattern] : describeProgress(Object.keys(valuesMm).length, FEET.length);
    }
    case 'targets':
      return setup.target && targetText.formatTargetSet(targetText.kind[setup.target.kind]);
    case 'limits':
      return SUPPORTS.some((support) => LIMIT_KEYS.some((key) => setup.limits[support][key] !== null))
        ? toolsText.limitsSet
        : null;
    case 'lockedFeet':
      return Object.values(log.movedSupports).flat().some(isStationarySupport) ? toolsText.pumpMoves : null;
    case 'shims':
      return setup.usesShimPacks ? toolsText.shimsSet : null;
    case 'whatIf':
      return null;
  }
}
