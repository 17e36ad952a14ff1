import { TextInput } from 'react-native';

import { nativeComponents, type PlatformComponents } from '@/services/PlatformComponents';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserSwitch } from './BrowserSwitch';
import { PhoneSafeAreaProvider } from './PhoneSafeAreaProvider';
import { ScaledText } from './ScaledText';

export const browserComponents: PlatformComponents = {
  ...nativeComponents,
  // The sheet's own input calls TextInput.State.currentlyFocusedInput, which the web build lacks.
  BottomSheetTextInput: TextInput,
  DateTimePicker: BrowserDateTimePicker,
  SafeAreaProvider: PhoneSafeAreaProvider,
  Switch: BrowserSwitch,
  Text: ScaledText,
};
