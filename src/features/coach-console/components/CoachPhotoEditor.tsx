import type { CoachAccount } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, useFailureToast, useToast } from '@/components';
import { CoachAvatar } from '@/components/coaching';
import { useServices } from '@/services/ServicesContext';

import { useSetCoachPhotoMutation } from '../coachConsoleApi';

/** A photo is saved at once, apart from the profile form. */
export function CoachPhotoEditor({ account }: { account: CoachAccount }): ReactElement {
  const { t } = useTranslation(['coachConsole', 'failures', 'common']);
  const { images } = useServices();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const [setPhoto] = useSetCoachPhotoMutation();

  async function choosePhoto(): Promise<void> {
    const image = await images
      .pickImage()
      .catch(() => showToast({ message: t('failures:reasons.photo_invalid') }));
    if (image) await reportFailure(setPhoto({ photo: image.base64 }));
  }

  return (
    <Row gap="md" wrap>
      <CoachAvatar coach={account} size={72} />
      <Button
        variant="tinted"
        size="small"
        label={t(account.photoId ? 'profile.changePhoto' : 'profile.addPhoto')}
        onPress={choosePhoto}
      />
      {account.photoId !== undefined && (
        <Button
          variant="plain"
          size="small"
          label={t('common:actions.remove')}
          accessibilityLabel={t('profile.removePhoto')}
          onPress={() => reportFailure(setPhoto({ photo: null }))}
        />
      )}
    </Row>
  );
}
