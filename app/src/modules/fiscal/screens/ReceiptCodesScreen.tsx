import { formatMoney } from '@domkrat/core/common/numberFormat';
import { isMarkingFailure } from '@domkrat/core/fiscal/failureReasons';
import { isDocumentUnresolved, type FiscalDocument } from '@domkrat/core/fiscal/schemas';
import { useNavigation } from '@react-navigation/native';
import { sortBy, uniqBy } from 'es-toolkit';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { useRouteParams } from '../../../navigation/routeParams';
import { Button, Notice, QueryContent, ScrollContent, Section, StackScreen } from '../../../ui';
import { MarkedPositionCard } from '../components/MarkedPositionCard';
import { UnresolvedReceiptCard } from '../components/UnresolvedReceiptCard';
import { useFiscalDocument } from '../hooks/useFiscalDocument';

function CodeSections({ document }: { document: FiscalDocument }): ReactNode {
  const rejectedCodes = document.rejected_marking_codes;
  const entries = (document.content?.positions ?? []).flatMap((position) =>
    position.marking_code ? [{ position, code: position.marking_code }] : [],
  );
  const sortedEntries = sortBy(
    uniqBy(entries, ({ code }) => code),
    [({ code }) => (rejectedCodes.includes(code) ? 0 : 1)],
  );

  /** When the register names no code, any of them can be the cause. */
  function isEditable(code: string): boolean {
    return (
      isMarkingFailure(document.failure_reason) &&
      (rejectedCodes.length === 0 || rejectedCodes.includes(code))
    );
  }

  return (
    <ScrollContent>
      {isDocumentUnresolved(document) ? (
        <UnresolvedReceiptCard receipt={document} hasRemedyButton={false} />
      ) : (
        <Notice
          tone="success"
          icon={CheckCircleIcon}
          title="Чек пробит"
          value={formatMoney(document.amount)}
        />
      )}
      {sortedEntries.length > 0 && (
        <Section title="Коды в чеке">
          {sortedEntries.map(({ position, code }) => (
            <MarkedPositionCard
              key={code}
              document={document}
              position={position}
              code={code}
              isEditable={isEditable(code)}
            />
          ))}
        </Section>
      )}
    </ScrollContent>
  );
}

export function ReceiptCodesScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useFiscalDocument(useRouteParams('ReceiptCodes').documentId);
  const document = query.data;

  return (
    <StackScreen
      title="Коды маркировки"
      subtitle={document?.order_number ? `Заказ № ${document.order_number}` : undefined}
      footer={
        document?.status === 'fiscalised' && (
          <Button label="Готово" size="large" onPress={() => navigation.goBack()} />
        )
      }
    >
      <QueryContent query={query}>{(data) => <CodeSections document={data} />}</QueryContent>
    </StackScreen>
  );
}
