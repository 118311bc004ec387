import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { omitFoot } from '../../services/corrections/softFootForm';
import { FEET, type Foot } from '../../services/domain';
import { describeShims } from '../../services/i18n/shims';
import { softFootText } from '../../services/i18n/softFoot';
import { ListRow } from '../ui/ListRow';
import { PanelList, Section } from '../ui/Panel';
import { useDialog } from '../ui/useDialog';

/** The soft-foot shims that the machine remembers, each of which can be struck off. */
export function SoftFootShims(): ReactElement | null {
  const { session, dispatchEvent } = useSession();
  const { askConfirmation } = useDialog();
  const unit = useLengthUnit();
  const { softFootShimsMm } = session.correctionSetup;
  const feet = FEET.filter((foot) => softFootShimsMm[foot]);
  if (feet.length === 0) return null;

  async function removeShims(foot: Foot): Promise<void> {
    if (!(await askConfirmation({ title: softFootText.removeTitle, confirmLabel: softFootText.removeConfirm }))) return;
    await dispatchEvent({ type: 'correctionDataChanged', setup: { softFootShimsMm: omitFoot(softFootShimsMm, foot) } });
  }

  return (
    <Section title={softFootText.shimsTitle}>
      <PanelList>
        {feet.map((foot) => (
          <ListRow
            key={foot}
            title={softFootText.foot[foot]}
            subtitle={describeShims(softFootShimsMm[foot] ?? [], unit)}
            onPress={() => removeShims(foot)}
          />
        ))}
      </PanelList>
    </Section>
  );
}
