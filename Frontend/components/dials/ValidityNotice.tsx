import type { ReactElement } from 'react';

import type { DialValidity } from '../../services/alignment';
import { describeValidityFailure } from '../../services/dials/dialEntry';
import { getDialName } from '../../services/dials/dialFormatting';
import type { DialEntry, DialSlot } from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { Banner } from '../ui/Banner';
import { Badge, STATUS_ICONS } from '../ui/StatusBadge';

interface ValidityNoticeProps {
  entry: DialEntry;
  slot: DialSlot;
  validity: DialValidity;
}

export function ValidityNotice({ entry, slot, validity }: ValidityNoticeProps): ReactElement {
  const name = getDialName(entry.method, slot);
  if (validity.isValid) return <Badge tone="ok" icon={STATUS_ICONS.ok} label={dialText.formatValid(name)} />;
  return <Banner tone="warn" title={dialText.formatInvalid(name)} message={describeValidityFailure(validity, entry)} />;
}
