import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../Frontend/components/ui/Button';
import { Row } from '../../Frontend/components/ui/Flex';
import { Section } from '../../Frontend/components/ui/Panel';
import { SegmentedControl } from '../../Frontend/components/ui/SegmentedControl';
import { UNIT_ROLES } from '../../Frontend/services/kit/KitLink';
import type { Simulator } from '../../Frontend/services/simulator/simulator';
import { listOptions } from './options';

const SLIP_MM = 0.05;
const BACKLASH_TITLE = 'Coupling backlash';

const KIT_DISTURBANCES = [
  {
    key: 'vibrationPeakToPeakMm',
    title: 'Vibration, peak to peak',
    options: listOptions<number>([0, 0.03, 0.1, 0.5], ' mm'),
  },
  { key: 'turbulenceMm', title: 'Air turbulence', options: listOptions<number>([0, 0.003, 0.01], ' mm') },
  { key: 'noiseMm', title: 'Detector noise', options: listOptions<number>([0, 0.001, 0.002, 0.005], ' mm') },
  { key: 'mountingErrorDeg', title: 'Angle between the brackets', options: listOptions<number>([0, 0.8, 3], '°') },
] as const;

export function DisturbanceControls({ simulator }: { simulator: Simulator }): ReactElement {
  const { kit, shaft } = useStore(simulator.state);
  return (
    <>
      {KIT_DISTURBANCES.map(({ key, title, options }) => (
        <Section key={key} title={title}>
          <SegmentedControl
            label={title}
            options={options}
            value={kit[key]}
            onChange={(value) => simulator.applyChanges({ kit: { [key]: value } })}
          />
        </Section>
      ))}
      <Section title={BACKLASH_TITLE}>
        <SegmentedControl
          label={BACKLASH_TITLE}
          options={listOptions([0, 0.6, 2], '°')}
          value={shaft.backlashDeg}
          onChange={(backlashDeg) => simulator.applyChanges({ shaft: { backlashDeg, movableLeadDeg: 0 } })}
        />
      </Section>
      <Row isWrapping>
        {UNIT_ROLES.map((role) => (
          <Button
            key={role}
            isFlexible
            label={`Slip ${role} bracket ${SLIP_MM} mm`}
            onPress={() => simulator.shiftBeam(role, SLIP_MM)}
          />
        ))}
      </Row>
    </>
  );
}
