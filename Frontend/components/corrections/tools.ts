import { router } from 'expo-router';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Calculator from 'lucide-react-native/icons/calculator';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Thermometer from 'lucide-react-native/icons/thermometer';

import type { ToolName } from '../../services/corrections/toolStatus';
import type { IconGlyph } from '../ui/Icon';

export const TOOLS: Record<ToolName, { route: string; icon: IconGlyph }> = {
  preChecks: { route: 'pre-checks', icon: ListChecks },
  softFoot: { route: 'soft-foot', icon: ArrowUpFromLine },
  targets: { route: 'targets', icon: Thermometer },
  limits: { route: 'limits', icon: ArrowLeftToLine },
  lockedFeet: { route: 'locked-feet', icon: Lock },
  shims: { route: 'shims', icon: Layers },
  whatIf: { route: 'what-if', icon: Calculator },
};

export function openTool(sessionId: string, tool: ToolName, transition: 'push' | 'replace' = 'push'): void {
  router[transition](`/alignment/${sessionId}/${TOOLS[tool].route}`);
}
