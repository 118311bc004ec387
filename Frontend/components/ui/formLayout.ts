export interface FormHeights {
  /** From the header to the bottom of the window. */
  pane: number;
  pinnedAside: number;
  /** Without the bottom inset, which the keyboard covers. */
  footer: number;
}

export interface FormLayout {
  /** Otherwise the aside scrolls with the fields. */
  canPinAside: boolean;
  /** Otherwise the keyboard covers the footer. */
  canLiftFooter: boolean;
  /** From the bottom of the caret to the top of the keyboard. */
  caretOffset: number;
}

/** An estimate, so that the layout does not change while the keyboard opens. */
const KEYBOARD_WINDOW_FRACTION = 0.45;
/** The label and the input above the bottom of the caret, and one line of error below it. */
const FIELD_HEIGHTS = { aboveCaret: 60, belowCaret: 36 };

/** Shares the height above the keyboard: first the focused field, then the pinned aside, then the footer. */
export function computeFormLayout(heights: FormHeights, window: { height: number; fontScale: number }): FormLayout {
  const fieldHeight = (FIELD_HEIGHTS.aboveCaret + FIELD_HEIGHTS.belowCaret) * Math.max(window.fontScale, 1);
  const freeHeight = heights.pane - KEYBOARD_WINDOW_FRACTION * window.height - fieldHeight;
  const canPinAside = heights.pinnedAside <= freeHeight;
  const canLiftFooter = heights.footer + (canPinAside ? heights.pinnedAside : 0) <= freeHeight;
  return { canPinAside, canLiftFooter, caretOffset: FIELD_HEIGHTS.belowCaret + (canLiftFooter ? heights.footer : 0) };
}
