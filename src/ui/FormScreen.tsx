import type { ReactNode } from 'react';
import { FormProvider, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../navigation/navigation';
import { StackHeader } from './headers/StackHeader';
import { Screen, ScrollBody } from './Screen';
import { ConfirmButtons } from './sheets/ConfirmButtons';
import { useAction } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';

interface FormScreenProps<TValues extends FieldValues> {
  title: string;
  form: UseFormReturn<TValues>;
  /** Receives the validated values. The screen closes when it resolves, and shows the error when it rejects. */
  onSave: (values: TValues) => Promise<void>;
  /** The fields, which get `form` through its `FormProvider`. */
  children: ReactNode;
}

/** An editor with Cancel and Save. It asks before it is left with unsaved changes. */
export function FormScreen<TValues extends FieldValues>({
  title,
  form,
  onSave,
  children,
}: FormScreenProps<TValues>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);

  async function saveAndLeave(values: TValues): Promise<void> {
    await onSave(values);
    leaveAfterSave();
  }
  const save = useAction(() => form.handleSubmit(saveAndLeave)());

  const footer = (
    <ConfirmButtons label={t('common.save')} isBusy={save.isRunning} onPress={save.run} onCancel={navigation.goBack} />
  );
  return (
    <Screen header={<StackHeader leading="close" title={title} />} footer={footer}>
      <FormProvider {...form}>
        <ScrollBody>{children}</ScrollBody>
      </FormProvider>
    </Screen>
  );
}
