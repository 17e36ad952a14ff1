import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Row, Text, useChangeAnnouncement } from '@/components';
import { createStyles, radius, spacing, useTheme } from '@/theme';

interface MediaCaptionProps {
  text: string;
  isBusy?: boolean;
}

/** One line of text that is legible over a photo or the camera. */
export function MediaCaption({ text, isBusy }: MediaCaptionProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  useChangeAnnouncement(text);
  return (
    <Row style={styles.caption}>
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors.onMedia} />}
      <Text
        variant="supporting"
        weight="medium"
        color="onMedia"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  caption: {
    alignSelf: 'center',
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.media,
  },
  text: { flexShrink: 1 },
}));
