import { commonText } from '../i18n/common';
import type { ColorName } from './palette';
import { type Diagram, drawPath, drawRect } from './shapes';

/** Collinear's mark: two coupling hubs on one centreline. */
export function createBrandMark(hubColor: ColorName = 'text', lineColor: ColorName = 'accent'): Diagram {
  const hub = { fill: hubColor };
  return {
    width: 48,
    height: 48,
    label: commonText.appName,
    shapes: [
      drawPath('M22 19.5V8a2 2 0 0 0-2-2h-3a2 2 0 0 0-2 2v5H9a2 2 0 0 0-2 2v4.5Z', hub),
      drawPath('M22 28.5V40a2 2 0 0 1-2 2h-3a2 2 0 0 1-2-2v-5H9a2 2 0 0 1-2-2v-4.5Z', hub),
      drawPath('M26 19.5V8a2 2 0 0 1 2-2h3a2 2 0 0 1 2 2v5h6a2 2 0 0 1 2 2v4.5Z', hub),
      drawPath('M26 28.5V40a2 2 0 0 0 2 2h3a2 2 0 0 0 2-2v-5h6a2 2 0 0 0 2-2v-4.5Z', hub),
      drawRect(0, 21.5, 48, 5, { fill: lineColor }, 2.5),
    ],
  };
}
