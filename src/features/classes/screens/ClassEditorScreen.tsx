import { zodResolver } from '@hookform/resolvers/zod';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { LiveClass } from '@sorrel/domain';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  Button,
  QueryPlaceholder,
  Screen,
  useConfirm,
  useDiscardGuard,
  useFailureToast,
  useToast,
} from '@/components';
import { requestPermissionOnce } from '@/services/push/requestPermissionOnce';
import { useServices } from '@/services/ServicesContext';

import {
  useCancelClassMutation,
  useListHostedClassesQuery,
  useSaveClassMutation,
} from '../classesApi';
import {
  classFormSchema,
  type ClassFormValues,
  createNewClassValues,
  createRepeatedClassValues,
  toClassFormValues,
  toClassInput,
} from '../classForm';
import { ClassFormFields } from '../components/ClassFormFields';

interface ClassEditorProps {
  title: string;
  classId: string;
  /** Absent for a new class. */
  liveClass?: LiveClass;
  defaultValues: ClassFormValues;
}

function ClassEditor({ title, classId, liveClass, defaultValues }: ClassEditorProps): ReactElement {
  const { t } = useTranslation('classes');
  const navigation = useNavigation();
  const { push } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const reportFailure = useFailureToast();
  const [saveClass] = useSaveClassMutation();
  const [cancelClass] = useCancelClassMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(classFormSchema),
    defaultValues,
  });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  function closeEditor(message: string): void {
    allowRemoval();
    showToast({ message });
    navigation.goBack();
  }

  async function submitClass(values: ClassFormValues): Promise<void> {
    if (!(await reportFailure(saveClass({ classId, details: toClassInput(values) })))) return;
    // The host's reminder is a push.
    void requestPermissionOnce(push);
    closeEditor(t('hosting.saved'));
  }

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('hosting.cancelTitle'),
      message: t('hosting.cancelMessage'),
      confirmLabel: t('hosting.cancel'),
      cancelLabel: t('hosting.keep'),
      isDestructive: true,
    });
    if (isConfirmed && (await reportFailure(cancelClass({ classId }))))
      closeEditor(t('hosting.cancelled'));
  }

  return (
    <Screen
      title={title}
      footer={<Button label={t('editor.save')} onPress={handleSubmit(submitClass)} />}
    >
      <ClassFormFields control={control} hasRsvps={Boolean(liveClass?.rsvpCount)} />
      {liveClass && (
        <Button variant="danger" label={t('hosting.cancel')} onPress={confirmCancellation} />
      )}
    </Screen>
  );
}

export function ClassEditorScreen({
  route,
}: StaticScreenProps<{ classId?: string; templateId?: string }>): ReactElement {
  const { t } = useTranslation('classes');
  const { clock } = useServices();
  const [classId] = useState(() => route.params.classId ?? createUuid());
  const query = useListHostedClassesQuery();
  const title = t(route.params.classId ? 'editor.editTitle' : 'editor.newTitle');
  if (!query.data) {
    return (
      <Screen title={title}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }
  const liveClass = query.data.find(({ id }) => id === route.params.classId);
  const template = query.data.find(({ id }) => id === route.params.templateId);
  const newValues = template
    ? createRepeatedClassValues(template)
    : createNewClassValues(clock.now(), query.data.at(-1)?.streamUrl);
  return (
    <ClassEditor
      title={title}
      classId={classId}
      liveClass={liveClass}
      defaultValues={liveClass ? toClassFormValues(liveClass) : newValues}
    />
  );
}
