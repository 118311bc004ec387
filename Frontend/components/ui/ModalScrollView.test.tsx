import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { ModalScrollView } from './ModalScrollView';

test('the focused input and its label scroll to the top once the keyboard is open', () => {
  const input = { measureLayout: (_, onMeasure) => onMeasure(16, 400) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  render(<ModalScrollView />);
  DeviceEventEmitter.emit('keyboardDidShow', {});
  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 368 });
});
