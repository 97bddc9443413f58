import { formatCount, formatMoney } from '@domkrat/core/common/numberFormat';
import { getDiscountPercent } from '@domkrat/core/orders/discounts';
import type { LineKind, WorkOrder } from '@domkrat/core/orders/schemas';
import { useNavigation } from '@react-navigation/native';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PackageIcon } from 'phosphor-react-native/src/icons/Package';
import { WrenchIcon } from 'phosphor-react-native/src/icons/Wrench';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRouteParams } from '../../../navigation/routeParams';
import { useCurrentEmployee, useRow } from '../../../sync/useCache';
import { SCREEN_PADDING } from '../../../theme';
import {
  Button,
  ChipGroup,
  MissingRecordScreen,
  Row,
  SearchField,
  StackScreen,
  StateMessage,
  VirtualList,
} from '../../../ui';
import { LineSheet } from '../components/LineSheet';
import { PartSheet } from '../components/PartSheet';
import { PickerRow } from '../components/PickerRow';
import { ScanItemButton } from '../components/ScanItemButton';
import type { LineDraft } from '../hooks/useLineForm';
import { useLinePicker } from '../hooks/useLinePicker';
import { useAddPartWrite } from '../hooks/usePartWrites';
import { getDefaultMechanicId } from '../model/linePicks';

const KIND_OPTIONS = [
  { value: 'service', label: 'Работы и комплексы' },
  { value: 'goods', label: 'Запчасти' },
] as const;

const KIND_APPEARANCES = {
  service: {
    placeholder: 'Работа или комплекс',
    freeTextLabel: 'Своя работа',
    emptyTitle: 'Прайс пока пуст',
    icon: WrenchIcon,
  },
  goods: {
    placeholder: 'Название или артикул',
    freeTextLabel: 'Под заказ',
    emptyTitle: 'Склад пока пуст',
    icon: PackageIcon,
  },
};

function LinePicker({
  order,
  initialKind,
}: {
  order: WorkOrder;
  initialKind: LineKind;
}): ReactNode {
  const navigation = useNavigation();
  const mechanic_id = getDefaultMechanicId(useCurrentEmployee(), order);
  const [kind, setKind] = useState(initialKind);
  const [lineDraft, setLineDraft] = useState<LineDraft | null>(null);
  const [isAddingPart, setIsAddingPart] = useState(false);
  const { placeholder, freeTextLabel, emptyTitle, icon } = KIND_APPEARANCES[kind];
  const { query, setQuery, entries, showMoreEntries, usage, picks, addFreeTextLine } =
    useLinePicker(order, kind);
  const addPart = useAddPartWrite(order);

  function openNewLineSheet(): void {
    if (kind === 'goods') {
      setIsAddingPart(true);
    } else {
      setLineDraft({
        kind,
        name: query,
        mechanic_id,
        discount_pct: getDiscountPercent(order, kind),
      });
    }
  }

  const footer = (
    <>
      <Row>
        <Button
          fill
          label={freeTextLabel}
          variant="outlined"
          size="small"
          onPress={openNewLineSheet}
        />
        {kind === 'goods' && (
          <Button
            fill
            label="От клиента"
            accessibilityLabel="Запчасть от клиента"
            variant="outlined"
            size="small"
            onPress={() => setLineDraft({ kind, name: query, is_client_part: true })}
          />
        )}
      </Row>
      <Button label="Готово" size="large" onPress={() => navigation.goBack()} />
    </>
  );

  return (
    <StackScreen
      title="Добавить в заказ"
      subtitle={`${formatCount(order.lines.length, ['позиция', 'позиции', 'позиций'])} на ${formatMoney(order.total)}`}
      actions={<ScanItemButton orderId={order.id} isInHeader />}
      footer={footer}
    >
      <View style={styles.search}>
        <SearchField placeholder={placeholder} value={query} onChange={setQuery} />
      </View>
      <ChipGroup options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <VirtualList
        key={kind}
        rows={entries}
        onEndReached={showMoreEntries}
        renderRow={(entry) => (
          <PickerRow entry={entry} usage={usage} orderLines={order.lines} picks={picks} />
        )}
        emptyState={
          <StateMessage
            icon={query ? MagnifyingGlassIcon : icon}
            title={query ? 'Ничего не найдено' : emptyTitle}
            hint={`Нажмите «${freeTextLabel}», чтобы вписать позицию вручную.`}
          />
        }
      />
      {isAddingPart && (
        <PartSheet
          part={{ name: query, qty: 1 }}
          onSave={addPart}
          onClose={() => setIsAddingPart(false)}
        />
      )}
      {lineDraft && (
        <LineSheet
          line={lineDraft}
          isWarranty={order.kind === 'warranty'}
          onSave={(fields) => addFreeTextLine(lineDraft, fields)}
          onClose={() => setLineDraft(null)}
        />
      )}
    </StackScreen>
  );
}

export function LinePickerScreen(): ReactNode {
  const { orderId, kind } = useRouteParams('LinePicker');
  const order = useRow('work_orders', orderId);

  return order ? (
    <LinePicker order={order} initialKind={kind === 'goods' ? 'goods' : 'service'} />
  ) : (
    <MissingRecordScreen title="Добавить в заказ" />
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SCREEN_PADDING, paddingTop: 4 } });
