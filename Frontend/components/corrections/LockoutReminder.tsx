import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { toolsText } from '../../services/i18n/corrections';
import { Banner } from '../ui/Banner';

/** Hands-on tools open from Setup, before the tap that confirms the lock-out. */
export function LockoutReminder(): ReactElement | null {
  return useSession().session.state === 'setup' ? <Banner icon={LockKeyhole} title={toolsText.lockout} /> : null;
}
