import { formatFullDate } from '@domkrat/core/common/dateFormat';
import { countDaysBetween } from '@domkrat/core/common/localTime';
import { formatCount } from '@domkrat/core/common/numberFormat';
import { getFailureText } from '@domkrat/core/fiscal/failureReasons';
import { supportsMarking } from '@domkrat/core/fiscal/ffdVersions';
import type { RegisterDiagnostics, RegisterShiftState } from '@domkrat/core/fiscal/schemas';
import { useNavigation } from '@react-navigation/native';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { LinkBreakIcon } from 'phosphor-react-native/src/icons/LinkBreak';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { getEnumEntry } from '../../../common/getEnumEntry';
import { useDateTimeFormatter, useToday } from '../../../common/useNow';
import {
  Button,
  Card,
  ListCard,
  ListRow,
  Notice,
  QueryContent,
  ScrollContent,
  Section,
  StackScreen,
  Text,
  ValueRow,
} from '../../../ui';
import { useRegisterStatus } from '../hooks/useRegisterStatus';
import { useUnmatchedReceipts } from '../hooks/useUnmatchedReceipts';
import { useUnresolvedReceipts } from '../hooks/useUnresolvedReceipts';
import { RECEIPT_FORMS } from '../model/receiptLabels';

const STORAGE_WARNING_DAY_COUNT = 30;

const SHIFT_STATE_LABELS: Record<RegisterShiftState, string> = {
  closed: 'Закрыта',
  opened: 'Открыта',
  expired: 'Больше 24 часов',
};

function StatusNotice({ reason }: { reason: string | null }): ReactNode {
  if (!reason) {
    return (
      <Notice
        tone="success"
        icon={CheckCircleIcon}
        title="Касса на связи"
        message="Отвечает на запросы и готова к печати."
      />
    );
  }

  const { cause, remedy } = getFailureText(reason);
  return <Notice tone="error" icon={WarningCircleIcon} title={cause} message={remedy} />;
}

function DiagnosticsSections({ diagnostics }: { diagnostics: RegisterDiagnostics }): ReactNode {
  const { shift_state, has_paper, fn_number, fn_valid_until, ffd_version, ofd_unsent_count } =
    diagnostics;
  const isStorageExpiring =
    countDaysBetween(useToday(), fn_valid_until) <= STORAGE_WARNING_DAY_COUNT;

  return (
    <>
      <Section title="Касса АТОЛ">
        <Card>
          <ValueRow
            label="Бумага"
            value={has_paper ? 'Есть' : 'Закончилась'}
            valueColor={has_paper ? 'text' : 'error'}
          />
          <ValueRow
            label="Формат чеков"
            value={ffd_version === 'unknown' ? 'Нет данных' : `ФФД ${ffd_version}`}
            valueColor={supportsMarking(ffd_version) ? 'text' : 'error'}
          />
          <ValueRow
            label="Смена на кассе"
            value={getEnumEntry(SHIFT_STATE_LABELS, shift_state, 'Нет данных')}
          />
          {shift_state === 'expired' && (
            <Text variant="detail" color="secondary">
              Перед следующим чеком касса сама снимет Z-отчёт и откроет новую.
            </Text>
          )}
        </Card>
      </Section>
      <Section title="Фискальный накопитель">
        <Card>
          <ValueRow label="Номер" value={fn_number} />
          <ValueRow
            label="Передача в ОФД"
            value={ofd_unsent_count > 0 ? `В очереди: ${ofd_unsent_count}` : 'Всё передано'}
            valueColor={ofd_unsent_count > 0 ? 'warning' : 'text'}
          />
          <ValueRow
            label="Действует до"
            value={formatFullDate(fn_valid_until)}
            valueColor={isStorageExpiring ? 'error' : 'text'}
          />
          {isStorageExpiring && (
            <Text variant="detail" color="error">
              Закажите новый накопитель: после этой даты чеки не пробиваются.
            </Text>
          )}
        </Card>
      </Section>
    </>
  );
}

export function RegisterStatusScreen(): ReactNode {
  const navigation = useNavigation();
  const formatDateTime = useDateTimeFormatter();
  const { query, checkRegister, isChecking } = useRegisterStatus();
  const receiptCount = useUnresolvedReceipts().length;
  const unmatchedReceipts = useUnmatchedReceipts('open').rows;
  const hasUnmatchedReceipts = !!unmatchedReceipts?.length;

  return (
    <StackScreen
      title="Онлайн-касса"
      subtitle={query.data && `Проверена ${formatDateTime(query.data.checked_at)}`}
      footer={
        <Button
          label="Проверить связь"
          size="large"
          isLoading={isChecking}
          onPress={checkRegister}
        />
      }
    >
      <QueryContent query={query}>
        {({ failure_reason, diagnostics }) => (
          <ScrollContent>
            <StatusNotice reason={failure_reason} />
            <ListCard>
              <ListRow
                icon={ReceiptIcon}
                iconTone={receiptCount > 0 ? 'error' : 'success'}
                title="Непробитые чеки"
                subtitle={receiptCount > 0 ? formatCount(receiptCount, RECEIPT_FORMS) : 'Таких нет'}
                onPress={() => navigation.navigate('UnresolvedReceipts', undefined, { pop: true })}
              />
              {unmatchedReceipts && (
                <ListRow
                  icon={LinkBreakIcon}
                  iconTone={hasUnmatchedReceipts ? 'warning' : 'success'}
                  title="Чеки без оплаты"
                  subtitle={hasUnmatchedReceipts ? 'Ждут решения' : 'Таких нет'}
                  onPress={() => navigation.navigate('UnmatchedReceipts')}
                />
              )}
            </ListCard>
            {diagnostics && <DiagnosticsSections diagnostics={diagnostics} />}
            <Section title="Маркировка">
              <Notice
                tone="neutral"
                icon={InfoIcon}
                title="Разрешительный режим не проверяется"
                message="Коды «Честного знака» проверяет касса, и они попадают в чек. Отдельное разрешение на продажу «Домкрат» не запрашивает, а для шин оно обязательно."
              />
            </Section>
          </ScrollContent>
        )}
      </QueryContent>
    </StackScreen>
  );
}
