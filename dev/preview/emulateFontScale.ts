import { Dimensions } from 'react-native';

/** Reports the `fontScale` parameter of the page's URL as the system's text size. */
export function emulateFontScale(): void {
  const fontScale = Number(new URLSearchParams(window.location.search).get('fontScale') ?? 1);
  // `Dimensions.set` throws in a browser, and each resize replaces the object.
  const applyFontScale = (): unknown => Object.assign(Dimensions.get('window'), { fontScale });
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
}
