import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatNumber } from '@domkrat/core/common/numberFormat';
import type { Campaign } from '@domkrat/core/marketing/winbackSchemas';
import { canSendAt } from '@domkrat/core/messages/sendingRules';
import type { ReactNode } from 'react';
import { useDateTimeFormatter, useNow } from '../../../common/useNow';
import { useOrganisation } from '../../../sync/useCache';
import { Badge, Card, ProgressBar, Row, Text, type PressHandler } from '../../../ui';

function StatusBadge({ campaign }: { campaign: Campaign }): ReactNode {
  const isSendingAllowed = canSendAt('bulk', useNow(), useOrganisation().time_zone);

  if (campaign.queued_count === 0) {
    return <Badge tone="success" label="Завершена" />;
  }
  return isSendingAllowed ? (
    <Badge tone="brand" label="Отправляется" />
  ) : (
    <Badge tone="warning" label="Ждёт 9:00" />
  );
}

export function CampaignCard({
  campaign,
  onPress,
}: {
  campaign: Campaign;
  onPress?: PressHandler;
}): ReactNode {
  const formatDateTime = useDateTimeFormatter();
  const { queued_count, sent_count, failed_count, unconfirmed_count, skipped_count } = campaign;
  const undeliveredCount = failed_count - unconfirmed_count;
  const clientCount = queued_count + sent_count + failed_count + skipped_count;

  const details = joinDetails([
    queued_count > 0 && `В очереди: ${formatNumber(queued_count)}`,
    undeliveredCount > 0 && `Не дошло: ${formatNumber(undeliveredCount)}`,
    unconfirmed_count > 0 && `Не подтверждено: ${formatNumber(unconfirmed_count)}`,
    skipped_count > 0 && `Пропущено: ${formatNumber(skipped_count)}`,
  ]);

  return (
    <Card onPress={onPress}>
      <Row>
        <Text fill variant="detail" color="secondary">
          {formatDateTime(campaign.created_at)}
        </Text>
        <StatusBadge campaign={campaign} />
      </Row>
      <Text variant="heading" aria-live="polite">
        Отправлено {formatNumber(sent_count)} из {formatNumber(clientCount)}
      </Text>
      <ProgressBar label="Ход рассылки" fraction={1 - queued_count / clientCount} />
      {details !== '' && (
        <Text variant="detail" color="secondary">
          {details}
        </Text>
      )}
    </Card>
  );
}
