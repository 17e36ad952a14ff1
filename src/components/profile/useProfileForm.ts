import { zodResolver } from '@hookform/resolvers/zod';
import type { ProfileDraft, ProfileSectionSchema } from '@sorrel/domain';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

export interface ProfileFieldsProps {
  control: Control<ProfileDraft>;
}

export function useProfileForm(
  schema: ProfileSectionSchema,
  defaultValues: ProfileDraft,
): UseFormReturn<ProfileDraft> {
  return useForm({ resolver: zodResolver(schema), defaultValues });
}
