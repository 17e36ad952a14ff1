import type { ReactElement } from 'react';
import { Switch, type SwitchProps } from 'react-native';

/** A phone applies `thumbColor` in both states; the web build has a second prop for the on state. */
export function BrowserSwitch(switchProps: SwitchProps): ReactElement {
  const webProps = { activeThumbColor: switchProps.thumbColor };
  return <Switch {...switchProps} {...webProps} />;
}
