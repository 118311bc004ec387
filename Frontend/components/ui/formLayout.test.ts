import { computeFormLayout } from './formLayout';

test.each([
  ['a plain form on a 640 dp phone', [560, 0, 81], 640, 1, [true, true, 117]],
  ['a diagram on a 640 dp phone', [516, 129, 81], 640, 1, [true, false, 36]],
  ['a diagram at 200% text', [490, 129, 81], 640, 2, [false, false, 36]],
  ['a footer with the demo trainer', [516, 0, 190], 640, 1, [true, false, 36]],
  ['a diagram on an upright tablet', [1080, 187, 81], 1180, 1, [true, true, 117]],
])('the focused field stays visible with %s', (_, [pane, pinnedAside, footer], height, fontScale, expected) => {
  const [canPinAside, canLiftFooter, caretOffset] = expected;
  expect(computeFormLayout({ pane, pinnedAside, footer }, { height, fontScale })).toEqual({
    canPinAside,
    canLiftFooter,
    caretOffset,
  });
});
