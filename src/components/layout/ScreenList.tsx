import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useContentPadding } from './ScreenScrollView';

function ItemGap(): ReactElement {
  return <View style={styles.gap} />;
}

/** A virtualised list with the screen's gutters, card gap and bottom clearance. */
export function ScreenList<Item>(
  listProps: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  const contentPadding = useContentPadding();
  return (
    <FlashList
      ItemSeparatorComponent={ItemGap}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: spacing.md } });
