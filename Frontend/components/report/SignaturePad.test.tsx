import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Path } from 'react-native-svg';

import { SignaturePad } from './SignaturePad';

function StatefulPad() {
  const [strokes, setStrokes] = useState([]);
  return <SignaturePad strokes={strokes} setStrokes={setStrokes} />;
}

function drawStroke(points) {
  const events = points.map(([x, y], index) => ({ x, y, state: index === 0 ? State.BEGAN : State.ACTIVE }));
  act(() => fireGestureHandler(getByGestureTestId('signature-pan'), events));
}

test('each touch starts a new stroke where the finger lands, and a tap leaves a dot', () => {
  render(<StatefulPad />, { wrapper: GestureHandlerRootView });
  drawStroke([
    [10, 20],
    [10, 20],
    [50, 60],
    [90, 20],
  ]);
  drawStroke([[70, 5]]);
  expect(screen.UNSAFE_getAllByType(Path).map(({ props }) => props.d)).toEqual([
    'M10 20Q50 60 70 40L90 20',
    'M70 5L71 5Z',
  ]);
});
