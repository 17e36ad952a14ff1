import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '@/theme';

import { MAX_PINNED_FONT_SCALE, MaxFontScaleContext } from '../base/fontScale';
import { Column, Row } from '../base/Stack';
import { Text } from '../base/Text';
import { IconButton } from '../buttons/IconButton';
import { ActionBar } from '../layout/ActionBar';
import { SetSheetFooterContext } from './SheetFooter';
import { SHEET_HANDLE_HEIGHT, SHEET_TOP_MARGIN } from './sheetParts';
import { useToastAnchor } from './toastAnchors';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** A taller sheet leaves no room for a toast above it. */
const MAX_SHORT_SHEET_HEIGHT_RATIO = 0.7;

export interface SheetContentProps {
  isOpen: boolean;
  onClose: () => void;
  title: ReactNode;
  subtitle?: string;
  children: ReactNode;
  /** Pinned to the bottom. Content that holds its own form state renders a `SheetFooter`. */
  footer?: ReactNode;
  /** Fills the screen. `children` then get no padding and bring their own sheet scrollable. */
  isFullHeight?: boolean;
}

function SheetLayout({
  onClose,
  title,
  subtitle,
  children,
  footer,
  isFullHeight,
}: SheetContentProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(Infinity);
  const scrollProps = useFocusedInputScroll(footer ? footerHeight : 0);
  const windowHeight = useWindowDimensions().height;
  const maxContentHeight = windowHeight - insets.top - SHEET_TOP_MARGIN - SHEET_HANDLE_HEIGHT;
  const isOverflowing = Number.isFinite(contentHeight) && contentHeight > maxContentHeight;
  const isShort = contentHeight <= windowHeight * MAX_SHORT_SHEET_HEIGHT_RATIO;
  // A short sheet without a footer, such as a menu, ends in controls, so a toast clears all of it.
  useToastAnchor(footer ? footerHeight : isShort ? contentHeight + SHEET_HANDLE_HEIGHT : 0);

  const header = (
    <View style={styles.header}>
      <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>
        <Row gap="md">
          <Column flex={1} gap="none">
            {typeof title === 'string' ? (
              <Text variant="heading" role="heading" numberOfLines={2}>
                {title}
              </Text>
            ) : (
              title
            )}
            {subtitle !== undefined && <Text variant="supporting">{subtitle}</Text>}
          </Column>
          <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
        </Row>
      </MaxFontScaleContext>
    </View>
  );

  if (isFullHeight) {
    return (
      <View style={styles.fill}>
        {header}
        <View style={styles.fill}>{children}</View>
        {footer && <ActionBar>{footer}</ActionBar>}
      </View>
    );
  }
  // The footer overlays padding of the scroll content, whose height gives the sheet its size.
  const paddingBottom = footer ? footerHeight : insets.bottom + spacing.lg;
  return (
    <View style={styles.fill}>
      <BottomSheetScrollView
        {...scrollProps}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
      >
        {header}
        <Column style={[styles.body, { paddingBottom }]}>{children}</Column>
      </BottomSheetScrollView>
      {footer && (
        <Column
          gap="sm"
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[
            styles.footer,
            isOverflowing && styles.footerEdge,
            { paddingBottom: insets.bottom + spacing.md },
          ]}
        >
          <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{footer}</MaxFontScaleContext>
        </Column>
      )}
    </View>
  );
}

function SheetFooterHost({ footer, ...contentProps }: SheetContentProps): ReactElement {
  const [contentFooter, setContentFooter] = useState<ReactNode>(null);
  return (
    <SetSheetFooterContext value={setContentFooter}>
      <SheetLayout {...contentProps} footer={contentFooter ?? footer} />
    </SetSheetFooterContext>
  );
}

/** Keeps its last content during the closing animation, when the owner has cleared its state. */
export const SheetContent = memo(SheetFooterHost, (_, nextProps) => !nextProps.isOpen);

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  header: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
    backgroundColor: colors.background,
  },
  body: { paddingHorizontal: spacing.gutter },
  footerEdge: { borderTopWidth: 1, borderColor: colors.border },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.background,
  },
}));
