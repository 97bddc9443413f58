import {
  MAP_SERVICES,
  mapLinksSchema,
  REVIEW_SOURCE_LABELS,
  type MapLinks,
} from '@domkrat/core/marketing/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useOnlineWrite } from '../../../api/legacy/useOnlineWrite';
import { useServerQuery } from '../../../api/legacy/useServerQuery';
import { useFormExit } from '../../../common/useFormExit';
import { useFormSubmit } from '../../../common/useFormSubmit';
import { showToast } from '../../../stores/toastStore';
import { Button, FormTextField, QueryContent, ScrollContent, StackScreen, Text } from '../../../ui';
import { buildSaveMapLinksRequest } from '../services/marketingRequests';

export function MapLinksScreen(): ReactNode {
  const query = useServerQuery<MapLinks>('/map-links');
  const { sendWrite, isSending } = useOnlineWrite();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(mapLinksSchema),
    defaultValues: { yandex: '', two_gis: '', google: '' },
    values: query.data,
    resetOptions: { keepDirtyValues: true },
  });
  const exitForm = useFormExit(Object.keys(formState.dirtyFields).length > 0);

  const submitForm = useFormSubmit(
    handleSubmit,
    (links) => sendWrite(buildSaveMapLinksRequest(links)),
    () => {
      showToast('success', 'Ссылки сохранены');
      exitForm();
    },
  );

  return (
    <StackScreen
      title="Ссылки на карты"
      footer={
        query.data && (
          <Button label="Сохранить" size="large" isLoading={isSending} onPress={submitForm} />
        )
      }
    >
      <ScrollContent isRefreshable={false}>
        <Text color="secondary">
          Каждому, кто оценит заказ, предложим оставить отзыв и на картах. Найдите там свой
          автосервис, нажмите «Поделиться» и вставьте ссылку сюда.
        </Text>
        <QueryContent query={query}>
          {() =>
            MAP_SERVICES.map((service) => (
              <FormTextField
                key={service}
                control={control}
                name={service}
                label={REVIEW_SOURCE_LABELS[service]}
                placeholder="https://"
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
              />
            ))
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
