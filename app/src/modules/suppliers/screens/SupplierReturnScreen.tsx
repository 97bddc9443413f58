import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import { ErrorText, FormTextField, ScrollContent, Section, StackScreen } from '../../../ui';
import { UnconfirmedWriteNotice } from '../../../ui/UnconfirmedWriteNotice';
import { AddItemButtons } from '../components/AddItemButtons';
import { ReturnLineCard } from '../components/ReturnLineCard';
import { SupplyFormFooter } from '../components/SupplyFormFooter';
import { returnLineSchema, useReturnForm } from '../hooks/useReturnForm';

const TITLE = 'Возврат поставщику';

export function SupplierReturnScreen(): ReactNode {
  const { supplierId, line } = useRouteParams('SupplierReturn');
  const supplier = useRow('suppliers', supplierId);
  // A link gives `line` as text, which is ignored.
  const initialLine = returnLineSchema.safeParse(line).data;
  const { form, fields, unconfirmedWrite, isSending, ...actions } = useReturnForm(
    supplierId,
    initialLine ? [initialLine] : [],
  );
  const { lines: linesError } = form.formState.errors;

  if (unconfirmedWrite) {
    return (
      <StackScreen title={TITLE} subtitle={supplier?.name}>
        <ScrollContent>
          <UnconfirmedWriteNotice write={unconfirmedWrite} onConfirmed={actions.closeForm} />
        </ScrollContent>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={TITLE}
      subtitle={supplier?.name}
      footer={
        <SupplyFormFooter
          control={form.control}
          name="lines"
          submitLabel="Провести возврат"
          isSending={isSending}
          onSubmit={actions.submitForm}
        />
      }
    >
      <ScrollContent isRefreshable={false}>
        <Section title="Товары">
          {fields.map(({ id, item_id }, index) => (
            <ReturnLineCard
              key={id}
              form={form}
              index={index}
              supplierId={supplierId}
              itemId={item_id}
              onRemove={() => actions.removeLine(index)}
            />
          ))}
          <AddItemButtons onPick={actions.addLine} onScan={actions.addScannedItem} />
          <ErrorText message={linesError?.message ?? linesError?.root?.message} />
        </Section>
        <FormTextField control={form.control} name="comment" label="Комментарий" />
      </ScrollContent>
    </StackScreen>
  );
}
