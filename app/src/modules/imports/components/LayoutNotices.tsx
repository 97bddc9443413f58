import { getFieldLabel, listEntityFields } from '@domkrat/core/imports/fields';
import type { ImportLayout } from '@domkrat/core/imports/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { Button, Notice } from '../../../ui';
import type { ImportAttempt } from '../hooks/useFileImport';

interface Props {
  attempt: ImportAttempt;
  layout: ImportLayout;
}

/** Explains the columns that were recognised and are deliberately not read. */
export function LayoutNotices({ attempt: { file, options }, layout }: Props): ReactNode {
  const navigation = useNavigation();
  const canReceiveGoods = useHasPermission('suppliers.manage');
  const forbiddenLabels = listEntityFields(options.entity_type)
    .filter((field) => layout.forbidden_fields.includes(field))
    .map((field) => `«${getFieldLabel(options.entity_type, field)}»`);

  return (
    <>
      {layout.is_delivery_note && (
        <Notice
          tone="warning"
          title="Похоже на накладную"
          message="В ней закупочные цены, поэтому цены продажи и остатки не изменятся. Чтобы товар встал на склад, нужен приход."
        >
          {canReceiveGoods && (
            <Button
              label="Оформить приход"
              onPress={() => navigation.navigate('NewGoodsReceipt', { file })}
            />
          )}
        </Notice>
      )}
      {forbiddenLabels.length > 0 && (
        <Notice
          tone="warning"
          title="Загрузится не всё"
          message={`Вам недоступны поля ${forbiddenLabels.join(', ')}. Директор может загрузить этот же файл: дублей не будет.`}
        />
      )}
    </>
  );
}
