import { useWindowDimensions } from 'react-native';

const MIN_TWO_PANE_WIDTH = 700;
const MIN_TABLET_SIDE = 700;
const MAX_SHORT_HEIGHT = 720;

export interface Layout {
  /** Landscape with room for two panes. */
  isTwoPane: boolean;
  /** A small phone, on which illustrations give way to values and controls. */
  isShort: boolean;
  /** A tablet in either orientation, on which values and drawings are larger. */
  isTablet: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    isTwoPane: width >= MIN_TWO_PANE_WIDTH && width > height,
    isShort: height <= MAX_SHORT_HEIGHT,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE,
  };
}
