import { useTranslation } from 'react-i18next';

import { useConfirm, useToast } from '@/components';
import { callProcedure, serverApi, useRecordActions, useRecords } from '@/store';

const CONSENT_RECORD_ID = 'photoConsent';

const { usePhotoRecipientQuery } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    photoRecipient: build.query<{ recipient: string | null }, void>(
      callProcedure((api) => () => api.photoConsent.getRecipient.query()),
    ),
  }),
});

interface PhotoConsent {
  isLoading: boolean;
  /** `null` when the server has no analyzer, and `undefined` until the server has answered. */
  recipient: string | null | undefined;
  /** Absent without consent, and when the member agreed to a recipient that has since changed. */
  consentedRecipient: string | undefined;
  requestConsent: () => Promise<void>;
  revokeConsent: () => Promise<void>;
}

export function usePhotoConsent(): PhotoConsent {
  const { t } = useTranslation('capture');
  const actions = useRecordActions();
  const confirm = useConfirm();
  const showToast = useToast();
  const { records, isLoading } = useRecords('photoConsent');
  const { data, refetch } = usePhotoRecipientQuery(undefined, { refetchOnFocus: false });
  const storedRecipient = records[0]?.data.recipient;

  return {
    isLoading,
    recipient: data?.recipient,
    consentedRecipient: !data || data.recipient === storedRecipient ? storedRecipient : undefined,

    async requestConsent() {
      const recipient = (data ?? (await refetch()).data)?.recipient;
      if (recipient === undefined) showToast({ message: t('consent.unreachable') });
      if (!recipient) return;
      const isAllowed = await confirm({
        title: t('consent.title'),
        message: t('consent.message', { recipient }),
        confirmLabel: t('consent.allow'),
        cancelLabel: t('consent.decline'),
      });
      if (isAllowed) await actions.saveRecord('photoConsent', { recipient }, CONSENT_RECORD_ID);
    },

    async revokeConsent() {
      await actions.deleteRecord({ type: 'photoConsent', id: CONSENT_RECORD_ID });
      // The next request for consent must name the current recipient.
      void refetch();
    },
  };
}
