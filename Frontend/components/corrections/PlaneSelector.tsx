import type { ReactElement } from 'react';

import { type Plane, PLANES } from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { toolsText } from '../../services/i18n/corrections';
import { SegmentedControl } from '../ui/SegmentedControl';

export function PlaneSelector({ plane, onChange }: { plane: Plane; onChange: (plane: Plane) => void }): ReactElement {
  const options = PLANES.map((value) => ({ value, label: alignmentText.plane[value] }));
  return <SegmentedControl label={toolsText.plane} options={options} value={plane} onChange={onChange} />;
}
