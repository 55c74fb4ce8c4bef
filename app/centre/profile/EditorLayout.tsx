import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type Action,
  BackHeader,
  Button,
  DiscardGuard,
  ErrorNotice,
  QueryView,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { showToast } from '@/context/toast';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useOwnCentre } from '@/hooks/useOwnCentre';
import type { ManagedCentre } from '@/types/generated';

interface CentreLoaderProps {
  title: string;
  children: (centre: ManagedCentre) => ReactNode;
}

/** Shows the loading or error state until the centre is there to fill a form. */
export function CentreLoader({ title, children }: CentreLoaderProps) {
  const query = useOwnCentre();
  if (query.data) return children(query.data);
  return (
    <Screen header={<BackHeader title={title} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

interface EditorListProps extends PropsWithChildren {
  title: string;
  addAction: Action & { loading?: boolean; disabled?: boolean };
}

/** A list whose changes are saved one by one. */
export function EditorList({ title, addAction, children }: EditorListProps) {
  const query = useOwnCentre();
  return (
    <Screen header={<BackHeader title={title} />} footer={<Button icon="add" {...addAction} />}>
      <QueryView query={query}>{() => children}</QueryView>
    </Screen>
  );
}

interface EditorFormProps extends PropsWithChildren {
  title: string;
  isDirty: boolean;
  save: { isPending: boolean; isSuccess: boolean; error: unknown };
  /** Another action, such as a deletion, has succeeded. */
  isFinished?: boolean;
  onSave: () => void;
}

/** A form that guards unsaved input, shows a failed save, and closes after a successful one. */
export function EditorForm({
  title,
  isDirty,
  save,
  isFinished,
  onSave,
  children,
}: EditorFormProps) {
  const { t } = useTranslation(['centreEditor', 'common']);
  const isSaved = save.isSuccess || Boolean(isFinished);

  useEffect(() => {
    if (isSaved) showToast(t('saved'), { tone: 'success' });
  }, [isSaved, t]);
  useGoBackWhen(isSaved);

  return (
    <Screen
      header={<BackHeader title={title} />}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button label={t('common:save')} loading={save.isPending || isSaved} onPress={onSave} />
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
      <DiscardGuard active={isDirty && !isSaved} />
    </Screen>
  );
}
