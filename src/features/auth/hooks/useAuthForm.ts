import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { type AuthRequest, useAuthRequest } from '@/components/auth';

interface AuthFormOptions<Values> {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<void>;
}

export interface AuthForm<Values extends FieldValues>
  extends
    AuthRequest,
    Pick<UseFormReturn<Values>, 'control' | 'getValues' | 'setFocus' | 'resetField'> {
  submitForm: () => void;
}

/** A validated form whose submission is a sign-in request. */
export function useAuthForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: AuthFormOptions<Values>): AuthForm<Values> {
  const request = useAuthRequest();
  const { control, getValues, setFocus, resetField, handleSubmit } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const submitValidValues = handleSubmit((values) => request.runRequest(() => onSubmit(values)));
  return {
    ...request,
    control,
    getValues,
    setFocus,
    resetField,
    submitForm: () => void submitValidValues(),
  };
}
