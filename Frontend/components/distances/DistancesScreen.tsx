import { type ReactElement, useState } from 'react';

import { useSession, useSessionKitLink } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { createDistanceDiagram } from '../../services/diagram/distanceDiagram';
import { DISTANCE_KEYS, type DistanceKey, type InstrumentDistances } from '../../services/domain';
import { formatDistanceTexts, restoreDistanceTexts, validateDistances } from '../../services/forms/distanceForm';
import { commonText } from '../../services/i18n/common';
import { distancesText } from '../../services/i18n/distances';
import { type DistanceChangeCause, needsChangeCause } from '../../services/session/distanceChange';
import { formatDistance } from '../../services/units';
import { Drawing } from '../diagram/Drawing';
import { FlowScreen } from '../flow/FlowScreen';
import { GuideButton } from '../guide/GuideButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useDialog } from '../ui/useDialog';
import { useLayout } from '../ui/useLayout';
import { DistanceFields } from './DistanceFields';

export function DistancesScreen(): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { instrument, distanceEntry } = session;
  const unit = useLengthUnit();
  const { askChoice, showError } = useDialog();
  const { isTwoPane, isShort, isTablet } = useLayout();
  const kitModel = useSessionKitLink().getState().units.S?.model;

  const [texts, setTexts] = useState(() =>
    distanceEntry ? restoreDistanceTexts(distanceEntry, unit) : formatDistanceTexts(session.distances, unit),
  );
  const [focusedKey, setFocusedKey] = useState<DistanceKey | null>(null);
  const [showsMissingValues, setShowsMissingValues] = useState(false);

  const { distances, values, errors } = validateDistances(texts, instrument, unit, session.distances);
  // Text on its way to "12 3/8" is not an error yet, and a blank input is one only after Next.
  const visibleErrorKeys = DISTANCE_KEYS[instrument].filter(
    (key) => errors[key] && (showsMissingValues || key in values || (texts[key] && key !== focusedKey)),
  );
  const exceedsKitRange = instrument === 'laser' && kitModel && (values.sToM ?? 0) > kitModel.maxDistanceMm;

  function changeText(key: DistanceKey, text: string): void {
    const changedTexts = { ...texts, [key]: text };
    setTexts(changedTexts);
    dispatchEvent({ type: 'distanceEntryChanged', distanceEntry: { unit, texts: changedTexts } }).catch(showError);
  }

  async function confirmDistances(confirmed: InstrumentDistances): Promise<void> {
    const event = { type: 'distancesConfirmed', distances: confirmed } as const;
    if (!needsChangeCause(session, confirmed)) return dispatchEvent(event);

    const cause = await askChoice<DistanceChangeCause | null>({
      title: distancesText.changedTitle,
      message: distancesText.changedMessage,
      choices: [
        { label: distancesText.changedTypo, value: 'typo' },
        { label: distancesText.changedRemount, value: 'remount' },
        { label: commonText.cancel, value: null, variant: 'plain' },
      ],
    });
    if (cause) await dispatchEvent({ ...event, cause });
  }

  return (
    <FlowScreen
      step="distances"
      mode="form"
      actions={instrument === 'laser' && <GuideButton step="distances" />}
      isAsidePinned
      aside={
        <Drawing
          diagram={createDistanceDiagram(instrument, focusedKey)}
          maxHeight={isTwoPane || isTablet ? 280 : isShort ? 112 : 170}
        />
      }
      footer={
        <Button
          variant="primary"
          label={commonText.next}
          isDisabled={visibleErrorKeys.length > 0}
          onPress={() => (distances ? confirmDistances(distances) : setShowsMissingValues(true))}
        />
      }
    >
      <DistanceFields
        instrument={instrument}
        texts={texts}
        errors={Object.fromEntries(visibleErrorKeys.map((key) => [key, errors[key]]))}
        onChangeText={changeText}
        onFocus={setFocusedKey}
        onBlur={() => setFocusedKey(null)}
      />
      {exceedsKitRange && (
        <Banner
          tone="warn"
          message={distancesText.formatBeyondKitRange(formatDistance(kitModel.maxDistanceMm, unit))}
        />
      )}
      <Text variant="caption" color="textMuted">
        {distancesText.hint[instrument]}
      </Text>
    </FlowScreen>
  );
}
