import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button } from '../../Components/Button';
import { Card } from '../../Components/Card';
import { FormTextField } from '../../Components/FormTextField';
import { ListRow } from '../../Components/ListRow';
import { Notice } from '../../Components/Notice';
import { Screen } from '../../Components/Screen';
import { Toggle } from '../../Components/Toggle';
import { getErrorMessage } from '../../Helpers/ErrorMessages';
import { APIARY_LIMIT } from '../../Models/Apiary';
import {
  useCreateApiaryMutation,
  useGetApiariesQuery,
  useUpdateApiaryMutation,
} from '../../Stores/Apiaries/ApiariesApi';
import { useWriteGuard } from '../../Stores/Toast/useWriteGuard';
import type { ScreenProps } from '../Root/Routes';
import { DiscardGuard } from '../Shared/DiscardGuard';
import type { ApiaryFormResult } from './ApiaryFormSchema';
import { DeleteApiaryButton } from './DeleteApiaryButton';
import { PositionFields } from './PositionFields';
import { useApiaryForm } from './useApiaryForm';

export function ApiaryEditScreen({ route: { params } }: ScreenProps<'ApiaryEdit'>): ReactElement {
  const { t } = useTranslation(['apiaries', 'common']);
  const navigation = useNavigation();
  const checkWriteAccess = useWriteGuard();
  const { data: apiaries } = useGetApiariesQuery();
  // The form keeps the apiary as it was when the screen opened, whatever a refetch returns.
  const [apiary] = useState(() => apiaries?.find(({ id }) => id === params?.apiaryId));
  const [apiaryId] = useState(() => apiary?.id ?? createUuid());
  const [isFinished, setIsFinished] = useState(false);
  const [saveError, setSaveError] = useState<unknown>();
  const [createApiary] = useCreateApiaryMutation();
  const [updateApiary] = useUpdateApiaryMutation();
  const form = useApiaryForm(apiary, params?.coordinates);
  const {
    control,
    handleSubmit,
    setPosition,
    formState: { isDirty, isSubmitting },
  } = form;
  const { field: homeField } = useController({ control, name: 'isHome' });
  const otherApiaryCount = apiaries?.filter(({ id }) => id !== apiaryId).length;

  const appliedCoordinates = useRef(params?.coordinates);
  useEffect(() => {
    if (params?.coordinates && params.coordinates !== appliedCoordinates.current) {
      appliedCoordinates.current = params.coordinates;
      setPosition(params.coordinates);
    }
  }, [params?.coordinates, setPosition]);

  // Leaves in an effect, so that DiscardGuard has already been switched off.
  useEffect(() => {
    if (isFinished) {
      navigation.dispatch(
        StackActions.popTo('Tabs', {
          screen: 'ApiariesTab',
          params: { screen: 'Apiaries', pop: true },
        }),
      );
    }
  }, [isFinished, navigation]);

  async function saveApiary(fields: ApiaryFormResult): Promise<void> {
    if (!checkWriteAccess()) {
      return;
    }
    const request = { ...fields, id: apiaryId };
    const { error } = await (apiary ? updateApiary(request) : createApiary(request));
    setSaveError(error);
    setIsFinished(!error);
  }

  const footer = (
    <>
      {!!saveError && !isSubmitting && (
        <Notice
          tone="danger"
          icon="alert-outline"
          message={getErrorMessage(saveError, 'apiaries')}
        />
      )}
      <Button
        label={t('common:actions.save')}
        isLoading={isSubmitting || isFinished}
        isDisabled={otherApiaryCount === APIARY_LIMIT}
        onPress={handleSubmit(saveApiary)}
      />
    </>
  );

  return (
    <Screen title={t(apiary ? 'edit.title' : 'edit.newTitle')} footer={footer}>
      {otherApiaryCount === APIARY_LIMIT && <Notice message={t('errors.apiary_limit_reached')} />}
      <FormTextField
        control={control}
        name="name"
        label={t('edit.name')}
        placeholder={t('edit.namePlaceholder')}
        returnKeyType="done"
      />
      <PositionFields form={form} />
      <Card isList>
        <ListRow
          leading="star-outline"
          title={t('home')}
          subtitle={t(otherApiaryCount === 0 ? 'edit.onlyHomeHint' : 'edit.homeHint')}
          trailing={
            otherApiaryCount !== 0 && (
              <Toggle label={t('home')} isOn={homeField.value} onChange={homeField.onChange} />
            )
          }
        />
      </Card>
      <FormTextField control={control} name="note" label={t('edit.note')} multiline />
      {apiary && <DeleteApiaryButton apiary={apiary} onDeleted={() => setIsFinished(true)} />}
      <DiscardGuard hasUnsavedInput={isDirty && !isFinished} />
    </Screen>
  );
}
