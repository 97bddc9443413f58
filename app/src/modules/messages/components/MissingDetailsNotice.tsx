import { hasPlaceholder } from '@domkrat/core/messages/templates';
import { compact } from 'es-toolkit';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useOrganisation } from '../../../sync/useCache';
import { Button, Notice } from '../../../ui';

interface Props {
  templateText: string;
  onOpenDetails?: () => void;
}

/** Appears when `templateText` uses a detail of the shop that is empty. */
export function MissingDetailsNotice({ templateText, onOpenDetails }: Props): ReactNode {
  const { phone, address } = useOrganisation();
  const missingLabels = compact([
    !phone && hasPlaceholder(templateText, 'shop_phone') && 'телефон',
    !address && hasPlaceholder(templateText, 'shop_address') && 'адрес',
  ]);

  if (missingLabels.length === 0) {
    return null;
  }

  return (
    <Notice
      tone="warning"
      icon={WarningCircleIcon}
      title={`Укажите ${missingLabels.join(' и ')} автосервиса`}
      message="Пока реквизиты в настройках не заполнены, в сообщении будет пропуск."
    >
      {onOpenDetails && (
        <Button label="Заполнить" variant="outlined" size="small" onPress={onOpenDetails} />
      )}
    </Notice>
  );
}
