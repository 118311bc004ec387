import type { FootMove } from '../../services/alignment';
import type { FootPair } from '../../services/domain';

// STUB
export function GuideButton(_props: {
  step: 'distances' | 'measure' | 'shim' | 'moveSideways';
  moves?: Record<FootPair, FootMove>;
}): null {
  return null;
}
