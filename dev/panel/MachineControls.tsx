import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../Frontend/components/ui/Button';
import { Row } from '../../Frontend/components/ui/Flex';
import { Section } from '../../Frontend/components/ui/Panel';
import { SegmentedControl } from '../../Frontend/components/ui/SegmentedControl';
import { normalizeAngle } from '../../Frontend/services/alignment';
import type { Simulator } from '../../Frontend/services/simulator/simulator';
import { DisturbanceControls } from './DisturbanceControls';
import { listOptions } from './options';

const CLOCK_ANGLES_DEG = [0, 90, 180, 270];
const ROTATIONS_DEG = [-20, -1, 1, 20];
const STEPS_MM = [0.01, 0.05, 0.25];

/** Works on the machine that the fake kit and indicators are mounted on. */
export function MachineControls({ simulator }: { simulator: Simulator }): ReactElement {
  const { shaft } = useStore(simulator.state);
  const [stepMm, setStepMm] = useState(0.05);
  const angleDeg = normalizeAngle(shaft.angleDeg);
  const values = simulator.getTrueValues();
  return (
    <>
      <Section title={`Shaft at ${angleDeg.toFixed(0)}°`}>
        <SegmentedControl
          label="Shaft angle"
          options={listOptions(CLOCK_ANGLES_DEG, '°')}
          value={angleDeg}
          onChange={simulator.turnShaftTo}
        />
        <Row isWrapping>
          {ROTATIONS_DEG.map((rotationDeg) => (
            <Button
              key={rotationDeg}
              isFlexible
              label={`${rotationDeg > 0 ? '+' : ''}${rotationDeg}°`}
              onPress={() => simulator.turnShaftBy(rotationDeg)}
            />
          ))}
          <Button isFlexible label="Sweep 180° in 10 s" onPress={() => simulator.sweepShaftBy(180, 10_000)} />
        </Row>
      </Section>
      <SegmentedControl label="Step" options={listOptions(STEPS_MM, ' mm')} value={stepMm} onChange={setStepMm} />
      {(['front', 'rear'] as const).map((support) => (
        <Section
          key={support}
          title={`Motor, ${support} feet`}
          hint={`True position: ${values[`${support}VMm`].toFixed(3)} mm high, ${values[`${support}HMm`].toFixed(3)} mm right`}
        >
          <Row isWrapping>
            <Button isFlexible label="Add" onPress={() => simulator.changeShims(support, stepMm)} />
            <Button isFlexible label="Remove" onPress={() => simulator.changeShims(support, -stepMm)} />
            <Button isFlexible label="Left" onPress={() => simulator.moveSideways(support, -stepMm)} />
            <Button isFlexible label="Right" onPress={() => simulator.moveSideways(support, stepMm)} />
          </Row>
        </Section>
      ))}
      <DisturbanceControls simulator={simulator} />
      <Button label="Reset machine" onPress={() => simulator.resetState()} />
    </>
  );
}
