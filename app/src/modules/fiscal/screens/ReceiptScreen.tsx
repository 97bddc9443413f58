import { formatMoney } from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';
import { isDocumentUnresolved, type FiscalDocument } from '@domkrat/core/fiscal/schemas';
import { formatVatRate } from '@domkrat/core/organisations/taxes';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ClipboardTextIcon } from 'phosphor-react-native/src/icons/ClipboardText';
import type { ReactNode } from 'react';
import { useDateTimeFormatter } from '../../../common/useNow';
import { useRouteParams } from '../../../navigation/routeParams';
import { useRow } from '../../../sync/useCache';
import {
  Card,
  IconButton,
  Notice,
  QueryContent,
  ScrollContent,
  Section,
  StackScreen,
  Text,
  ValueRow,
} from '../../../ui';
import { FiscalDetailsCard } from '../components/FiscalDetailsCard';
import { ReceiptContentCard } from '../components/ReceiptContentCard';
import { ResolveReceiptButton } from '../components/ResolveReceiptButton';
import { UnresolvedReceiptCard } from '../components/UnresolvedReceiptCard';
import { useFiscalDocument } from '../hooks/useFiscalDocument';
import {
  getDocumentKindLabel,
  getReceiptStatusLabel,
  getReceiptStatusTone,
} from '../model/receiptLabels';

function getDocumentTitle({ kind, is_correction }: FiscalDocument): string {
  return is_correction ? 'Чек коррекции' : getDocumentKindLabel(kind);
}

function describeSpecialCase(document: FiscalDocument): string | undefined {
  if (document.resolved_by) return 'Пробит раньше и привязан к оплате вручную.';
  if (document.kind === 'reversal') return 'Отменяет лишний чек. Деньги не двигались.';
  if (document.corrected_document_id) {
    return document.kind === 'return'
      ? 'Отменяет чек с неверным способом оплаты. Деньги не двигались.'
      : 'Заменяет чек с неверным способом оплаты.';
  }
  if (document.is_correction) return 'Это чек коррекции: с момента расчёта прошло больше суток.';
  return undefined;
}

function ReceiptSections({ document }: { document: FiscalDocument }): ReactNode {
  const director = useRow('employees', document.resolved_by);
  const contact = document.content?.contact;
  const buyer = document.content?.buyer;

  return (
    <ScrollContent>
      {isDocumentUnresolved(document) ? (
        <UnresolvedReceiptCard receipt={document}>
          <ResolveReceiptButton documentId={document.id} />
        </UnresolvedReceiptCard>
      ) : (
        <Notice
          tone={getReceiptStatusTone(document.status)}
          icon={CheckCircleIcon}
          title={getReceiptStatusLabel(document.status)}
          value={formatMoney(document.amount)}
          message={describeSpecialCase(document)}
        />
      )}
      {!!document.failure_detail && (
        <Section title="Ответ кассы">
          <Card>
            <Text selectable>{document.failure_detail}</Text>
          </Card>
        </Section>
      )}
      {document.content && (
        <Section title="Позиции и оплата">
          <ReceiptContentCard content={document.content} />
        </Section>
      )}
      {document.fiscal_details && (
        <Section title="Фискальные данные">
          <FiscalDetailsCard details={document.fiscal_details} />
        </Section>
      )}
      <Card gap={6}>
        <ValueRow label="Кассир" value={document.operator_name} />
        {buyer && <ValueRow label="Покупатель" value={buyer.name} />}
        {buyer && <ValueRow label="ИНН покупателя" value={buyer.tax_id} />}
        {document.tax_settings && document.kind !== 'credit_payment' && (
          <ValueRow label="Налог" value={formatVatRate(document.tax_settings.vat_rate)} />
        )}
        {director && <ValueRow label="Записал" value={director.name} />}
        {!!contact && (
          <ValueRow
            label="Копия клиенту"
            value={contact.includes('@') ? contact : formatPhone(contact)}
          />
        )}
      </Card>
    </ScrollContent>
  );
}

export function ReceiptScreen(): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const query = useFiscalDocument(useRouteParams('Receipt').documentId);
  const document = query.data;
  const orderId = document?.order_id;

  return (
    <StackScreen
      title={document ? getDocumentTitle(document) : 'Чек'}
      subtitle={
        document?.order_number
          ? `Заказ № ${document.order_number} · ${formatDateTime(document.created_at)}`
          : undefined
      }
      actions={
        !!orderId && (
          <IconButton
            icon={ClipboardTextIcon}
            label="Открыть заказ"
            onPress={() => navigation.navigate('Order', { orderId })}
          />
        )
      }
    >
      <QueryContent query={query}>{(data) => <ReceiptSections document={data} />}</QueryContent>
    </StackScreen>
  );
}
