import { MAP_SERVICES, REVIEW_SOURCE_LABELS } from '@domkrat/core/marketing/schemas';
import type { ReactNode } from 'react';
import { Button, FormTextField, QueryContent, ScrollContent, StackScreen, Text } from '../../../ui';
import { useMapLinksForm } from '../hooks/useMapLinksForm';

export function MapLinksScreen(): ReactNode {
  const { query, control, submitForm, isSending } = useMapLinksForm();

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
