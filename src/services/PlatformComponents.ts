import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import DateTimePicker, {
  type AndroidNativeProps,
  type IOSNativeProps,
} from '@react-native-community/datetimepicker';
import { type ComponentType, createContext, type Ref, use } from 'react';
import {
  Switch,
  type SwitchProps,
  Text,
  type TextInput,
  type TextInputProps,
  type TextProps,
} from 'react-native';
import { SafeAreaProvider, type SafeAreaProviderProps } from 'react-native-safe-area-context';

/** Components backed by native views. An entry point may replace them through `<App>`. */
export interface PlatformComponents {
  BottomSheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  DateTimePicker: ComponentType<IOSNativeProps | AndroidNativeProps>;
  SafeAreaProvider: ComponentType<SafeAreaProviderProps>;
  Switch: ComponentType<SwitchProps>;
  Text: ComponentType<TextProps>;
}

export const nativeComponents: PlatformComponents = {
  // The library types its ref as the gesture handler's wrapper; the instance is a TextInput.
  BottomSheetTextInput: BottomSheetTextInput as PlatformComponents['BottomSheetTextInput'],
  DateTimePicker,
  SafeAreaProvider,
  Switch,
  Text,
};

export const PlatformComponentsContext = createContext(nativeComponents);

export function usePlatformComponents(): PlatformComponents {
  return use(PlatformComponentsContext);
}
