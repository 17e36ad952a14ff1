import { useNavigation } from '@react-navigation/native';
import {
  calculateDailyTargets,
  type ProfileDraft,
  type ProfileFields,
  type ProfileSectionSchema,
} from '@sorrel/domain';
import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { playImpactHaptic, useDiscardGuard, useToast } from '@/components';
import { useKeepWeightOffer, useProfileForm } from '@/components/profile';
import { useCurrentDate, useProfile, useRecordActions } from '@/store';

const TARGET_INPUT_KEYS = [
  'sex',
  'birthDate',
  'heightCm',
  'weightKg',
  'activity',
  'goal',
  'weeklyRateKg',
] as const;

interface ProfileEditor {
  control: Control<ProfileDraft>;
  submitForm: () => Promise<void>;
  /** A valid profile whose new targets await the member's decision. */
  pendingProfile: ProfileFields | null;
  cancelPendingProfile: () => void;
  saveProfile: (profile: ProfileFields, options: { updatesTargets: boolean }) => Promise<void>;
}

/** `initialValues` override the stored profile in the form. */
export function useProfileEditor(
  schema: ProfileSectionSchema,
  initialValues?: ProfileDraft,
): ProfileEditor {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const showToast = useToast();
  const actions = useRecordActions();
  const currentDate = useCurrentDate();
  const storedProfile = useProfile();
  const defaultValues = { phone: '', ...storedProfile, ...initialValues };
  const form = useProfileForm(schema, defaultValues);
  const offerKeepWeight = useKeepWeightOffer(form);
  const { allowRemoval } = useDiscardGuard(form.formState.isDirty);
  const [pendingProfile, setPendingProfile] = useState<ProfileFields | null>(null);

  const saveProfile: ProfileEditor['saveProfile'] = async (profile, { updatesTargets }) => {
    if (form.getValues('weightKg') !== form.formState.defaultValues?.weightKg) {
      const weightEntry = { date: currentDate, kg: profile.weightKg };
      await actions.saveRecord('weightEntry', weightEntry, currentDate);
    }
    const targets = updatesTargets ? calculateDailyTargets(profile, currentDate) : undefined;
    await actions.saveProfile(profile, targets);
    playImpactHaptic();
    showToast({ message: t('saved') });
    allowRemoval();
    navigation.goBack();
  };

  async function submitValues(values: ProfileDraft): Promise<void> {
    const profile = { ...storedProfile, ...values };
    if (TARGET_INPUT_KEYS.some((key) => profile[key] !== storedProfile[key])) {
      Keyboard.dismiss();
      setPendingProfile(profile);
    } else {
      await saveProfile(profile, { updatesTargets: false });
    }
  }

  return {
    control: form.control,
    submitForm: form.handleSubmit(submitValues, offerKeepWeight),
    pendingProfile,
    cancelPendingProfile: () => setPendingProfile(null),
    saveProfile,
  };
}
