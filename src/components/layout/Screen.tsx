import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/theme';

import { OfflineBanner } from '../feedback/OfflineBanner';
import { ActionBar } from './ActionBar';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScreenScrollView } from './ScreenScrollView';
import { HasFooterContext, useBottomInset } from './useBottomInset';

/** True inside a body that already ends at the keyboard, so that a pane does not avoid it twice. */
const IsAboveKeyboardContext = createContext(false);

interface ScreenBodyProps {
  children: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** When false, `children` fill the body without padding; use it for `ScreenList`. */
  isScrollable?: boolean;
}

interface ScreenProps extends ScreenHeaderProps, ScreenBodyProps {
  /** Pinned below the header, such as a segmented control. */
  toolbar?: ReactNode;
}

/** The content and footer of a `Screen`. A pane of a screen uses it to have its own footer. */
export function ScreenBody({
  children,
  footer,
  isScrollable = true,
}: ScreenBodyProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const isAboveKeyboard = use(IsAboveKeyboardContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasFooter = Boolean(footer);

  if (!isScrollable) {
    return (
      <KeyboardAvoidingView
        behavior="padding"
        enabled={!isAboveKeyboard}
        automaticOffset
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <HasFooterContext value={hasFooter}>
          <IsAboveKeyboardContext value>
            <View style={styles.fill}>{children}</View>
          </IsAboveKeyboardContext>
        </HasFooterContext>
        {hasFooter && <ActionBar>{footer}</ActionBar>}
      </KeyboardAvoidingView>
    );
  }
  return (
    <>
      <HasFooterContext value={hasFooter}>
        <ScreenScrollView bottomOffset={hasFooter ? footerHeight - bottomInset : 0}>
          {children}
        </ScreenScrollView>
      </HasFooterContext>
      {hasFooter && (
        <KeyboardStickyView enabled={!isAboveKeyboard} offset={{ opened: bottomInset }}>
          <ActionBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </ActionBar>
        </KeyboardStickyView>
      )}
    </>
  );
}

export function Screen({
  children,
  footer,
  isScrollable,
  toolbar,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <OfflineBanner />
      <ScreenHeader {...headerProps} />
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <ScreenBody footer={footer} isScrollable={isScrollable}>
        {children}
      </ScreenBody>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
