import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, use } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/services/network/useIsOnline';
import { AccountContext } from '@/store/account/AccountContext';
import { createStyles, radius, spacing } from '@/theme';

import { MAX_PINNED_FONT_SCALE } from '../base/fontScale';
import { Icon } from '../base/Icon';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const isSignedIn = use(AccountContext) !== null;
  if (useIsOnline()) return null;
  return (
    <Row justify="center" style={styles.banner}>
      <Icon icon={CloudOff} size={14} color="textSecondary" />
      <Text
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.message}
      >
        {t(isSignedIn ? 'states.offline' : 'states.offlineTitle')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.tile,
    backgroundColor: colors.inset,
  },
  message: { flexShrink: 1 },
}));
