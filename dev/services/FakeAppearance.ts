import type { ColorSchemeName } from 'react-native';

import type { NativeAppearance } from '@/services/appearance/NativeAppearance';

export class FakeAppearance implements NativeAppearance {
  colorScheme: ColorSchemeName = 'unspecified';

  setColorScheme(colorScheme: ColorSchemeName): void {
    this.colorScheme = colorScheme;
  }
}
