import { useState } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';

import { computeFormLayout, type FormHeights, type FormLayout } from './formLayout';

interface FormLayoutBinding extends FormLayout {
  getLayoutHandler: (part: keyof FormHeights) => ViewProps['onLayout'];
}

const UNMEASURED_HEIGHTS: FormHeights = { pane: Infinity, pinnedAside: 0, footer: 0 };

/** Measures the parts of a form screen. Any other screen has room for all of them. */
export function useFormLayout(isForm: boolean, hasPinnedAside: boolean): FormLayoutBinding {
  const [heights, setHeights] = useState(UNMEASURED_HEIGHTS);
  const formHeights = hasPinnedAside ? heights : { ...heights, pinnedAside: 0 };
  return {
    ...computeFormLayout(isForm ? formHeights : UNMEASURED_HEIGHTS, useWindowDimensions()),
    getLayoutHandler(part) {
      if (!isForm) return undefined;
      return ({ nativeEvent: { layout } }) => {
        // A screen lower in the stack may be laid out with no size.
        if (layout.height > 0) setHeights((current) => ({ ...current, [part]: layout.height }));
      };
    },
  };
}
