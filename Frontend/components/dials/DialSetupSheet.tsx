import { type ReactElement, useState } from 'react';

import { useIsTyping } from '../../hooks/useIsTyping';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { mountSimulatedDials } from '../../services/dials/demoDials';
import { createMountingDiagram } from '../../services/dials/dialDiagrams';
import { changeDialSetup } from '../../services/dials/dialEntry';
import { formatDialReading, formatSetupLength, getDialName } from '../../services/dials/dialFormatting';
import { formatSagInput, listResolutions, validateSag } from '../../services/dials/dialSetup';
import {
  buildDialPair,
  DIAL_ROLES,
  DIAL_SLOTS,
  type DialDistances,
  type DialSetup,
  type DialSlot,
  type DirectedText,
} from '../../services/domain';
import { commonText } from '../../services/i18n/common';
import { dialText } from '../../services/i18n/dials';
import { traceSagTest } from '../../services/simulator/dialTracing';
import { getUnitLabel } from '../../services/units';
import { Drawing } from '../diagram/Drawing';
import { Button } from '../ui/Button';
import { NumberField } from '../ui/NumberField';
import { Sheet } from '../ui/Sheet';
import { FieldError } from '../ui/TextField';
import type { DialEntryProps } from './dialScreenProps';
import { LabelledChoice, listOptions } from './LabelledChoice';
import { SagInstructions } from './SagInstructions';
import { useSetupChange } from './useDialDialogs';

interface DialSetupSheetProps extends DialEntryProps {
  distances: DialDistances;
  onClose: () => void;
}

// A component of its own, because its question must be asked by the sheet's dialog provider.
function MountingChoice(props: DialEntryProps): ReactElement {
  const changeSetup = useSetupChange(props);
  return (
    <LabelledChoice
      label={dialText.mountingTitle}
      options={listOptions(dialText.mounting)}
      value={props.entry.setup.mounting}
      onChange={(mounting) => changeSetup({ mounting })}
    />
  );
}

/** Mounting, sag and resolution. Each valid change applies at once. */
export function DialSetupSheet({ entry, distances, onChange, onClose }: DialSetupSheetProps): ReactElement {
  const { method, setup, unit } = entry;
  const { simulator } = useServices().demo;
  const { session } = useSession();
  const [sagInputs, setSagInputs] = useState(() => buildDialPair((slot) => formatSagInput(setup.sagMm[slot], unit)));
  const [isCloseRefused, setIsCloseRefused] = useState(false);
  const isTyping = useIsTyping(sagInputs);
  const sags = buildDialPair((slot) => validateSag(sagInputs[slot], DIAL_ROLES[method][slot], unit));
  const hasError = DIAL_SLOTS.some((slot) => sags[slot]?.error);

  const changeSetup = (changes: Partial<DialSetup>): void => onChange(changeDialSetup(entry, changes));

  function changeSag(slot: DialSlot, changes: Partial<DirectedText>): void {
    const input = { ...sagInputs[slot], ...changes };
    setSagInputs({ ...sagInputs, [slot]: input });
    changeSetup({
      sagMm: { ...setup.sagMm, [slot]: validateSag(input, DIAL_ROLES[method][slot], unit)?.value ?? null },
    });
  }

  function describeDemoSag(slot: DialSlot): string {
    const readingMm = traceSagTest(simulator.state.getState(), mountSimulatedDials(distances, setup)[slot]);
    return dialText.formatDemoSag(formatDialReading(readingMm, unit, setup.resolutionMm));
  }

  const closeSheet = (): void => (hasError ? setIsCloseRefused(true) : onClose());

  return (
    <Sheet
      title={dialText.setup}
      onClose={closeSheet}
      footer={
        <>
          {hasError && isCloseRefused && <FieldError message={dialText.invalidSag} />}
          <Button variant="primary" label={commonText.done} onPress={closeSheet} />
        </>
      }
    >
      <Drawing diagram={createMountingDiagram(method, setup)} maxHeight={128} />
      <MountingChoice entry={entry} onChange={onChange} />
      {method === 'rimFace' && (
        <LabelledChoice
          label={dialText.faceSideTitle}
          options={listOptions(dialText.faceSide)}
          value={setup.faceSide}
          onChange={(faceSide) => changeSetup({ faceSide })}
        />
      )}
      {DIAL_SLOTS.map((slot) => (
        <NumberField
          key={slot}
          label={dialText.formatSagLabel(getDialName(method, slot))}
          unitLabel={getUnitLabel('length', unit)}
          value={sagInputs[slot].text}
          error={isTyping ? undefined : sags[slot]?.error}
          hint={session.demo ? describeDemoSag(slot) : undefined}
          onChangeText={(text) => changeSag(slot, { text })}
        />
      ))}
      {method === 'rimFace' && sags.second && sags.second.value !== 0 && (
        <LabelledChoice
          label={dialText.faceSagDirection}
          options={listOptions(dialText.faceSagWords)}
          value={sagInputs.second.direction ?? (sags.second.error ? '' : 'negative')}
          onChange={(direction) => changeSag('second', { direction: direction || null })}
        />
      )}
      <SagInstructions />
      <LabelledChoice
        label={dialText.resolution}
        options={listResolutions(unit, setup.resolutionMm).map((value) => ({
          value,
          label: formatSetupLength(value, unit),
        }))}
        value={setup.resolutionMm}
        onChange={(resolutionMm) => changeSetup({ resolutionMm })}
      />
    </Sheet>
  );
}
