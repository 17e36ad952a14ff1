import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components';

import { usePhotoConsent } from './usePhotoConsent';

export function PhotoConsentRow(): ReactElement {
  const { t } = useTranslation('capture');
  const { recipient, consentedRecipient, requestConsent, revokeConsent } = usePhotoConsent();
  const offText = t(recipient === null ? 'consent.settingsUnavailable' : 'consent.settingsOff');
  return (
    <SwitchRow
      icon={Sparkles}
      title={t('consent.settingsTitle')}
      subtitle={
        consentedRecipient ? t('consent.settingsOn', { recipient: consentedRecipient }) : offText
      }
      isOn={consentedRecipient !== undefined}
      isDisabled={recipient === null}
      onChange={(isOn) => void (isOn ? requestConsent() : revokeConsent())}
    />
  );
}
