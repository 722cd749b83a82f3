import Slider from '@react-native-community/slider';
import { render } from '@testing-library/react-native';
import { Pressable, Text, TextInput, View } from 'react-native';

import { findAccessibilityProblems } from './accessibilityTree';

const saveButton = <Pressable role="button" aria-label="Save" onPress={jest.fn()} />;

test.each([
  ['Save: no role', <Pressable key="" aria-label="Save" onPress={jest.fn()} />],
  ['View: no label', <Pressable key="" role="button" onPress={jest.fn()} />],
  ['TextInput: no label', <TextInput key="" />],
  ['RNCSlider: no label', <Slider key="" aria-label="Length" />],
  ['Help: no role', <Text key="" aria-label="Help" onPress={jest.fn()} />],
  ['Pin: no checked state', <Pressable key="" role="switch" aria-label="Pin" onPress={jest.fn()} />],
  [
    'Save: inside an accessible ancestor',
    <View key="" accessible>
      {saveButton}
    </View>,
  ],
  [
    'Row: long press without an action',
    <Pressable key="" role="button" aria-label="Row" onLongPress={jest.fn()} />,
  ],
])('reports "%s"', (expectedProblem, element) => {
  render(<View>{element}</View>);
  expect(findAccessibilityProblems()).toEqual([expectedProblem]);
});

test('accepts a control with a role and a label', () => {
  render(<View>{saveButton}</View>);
  expect(findAccessibilityProblems()).toEqual([]);
});
