import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Row, SkeletonList } from '@/components';

const SLOW_ANALYSIS_MS = 8000;

/** Offers to log by hand after each `SLOW_ANALYSIS_MS` of waiting. */
export function AnalysisProgress({ onLogManually }: { onLogManually: () => void }): ReactElement {
  const { t } = useTranslation('capture');
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (isSlow) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_ANALYSIS_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  if (!isSlow) return <SkeletonList rowCount={4} />;
  return (
    <>
      <Banner
        icon={Hourglass}
        title={t('analysis.slowTitle')}
        message={t('analysis.slowMessage')}
      />
      <Row wrap>
        <Button
          variant="neutral"
          label={t('analysis.wait')}
          onPress={() => setIsSlow(false)}
          style={styles.action}
        />
        <Button
          variant="tinted"
          label={t('analysis.logManually')}
          onPress={onLogManually}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
