import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/services/network/useIsOnline';
import { createStyles, radius, spacing } from '@/theme';

import { Icon } from '../base/Icon';
import { Row } from '../base/Stack';
import { Text } from '../base/Text';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Row justify="center" style={styles.banner}>
      <Icon icon={CloudOff} size={14} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {t('states.offline')}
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
