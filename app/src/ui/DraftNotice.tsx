import { formatNumericDateTime } from '@domkrat/core/common/dateFormat';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import type { ReactNode } from 'react';
import type { DraftOffer } from '../drafts/useDraft';
import { useOrganisation } from '../sync/useCache';
import { Button } from './Button';
import { Row } from './layout';
import { Notice } from './Notice';

/** Offers the input that a form held when the app ended. It goes above the form's first field. */
export function DraftNotice({ offer }: { offer: DraftOffer | undefined }): ReactNode {
  const { time_zone } = useOrganisation();
  if (!offer) {
    return null;
  }

  return (
    <Notice
      tone="brand"
      icon={NotePencilIcon}
      title="Остался черновик"
      message={offer.savedAt && formatNumericDateTime(offer.savedAt, time_zone)}
    >
      <Row wrap>
        <Button fill label="Восстановить" size="small" onPress={offer.restoreDraft} />
        <Button
          fill
          label="Удалить"
          accessibilityLabel="Удалить черновик"
          size="small"
          variant="outlined"
          onPress={offer.discardDraft}
        />
      </Row>
    </Notice>
  );
}
