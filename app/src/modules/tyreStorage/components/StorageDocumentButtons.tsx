import type { TyreSet } from '@domkrat/core/tyreStorage/schemas';
import { FilePdfIcon } from 'phosphor-react-native/src/icons/FilePdf';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import type { ReactNode } from 'react';
import { useOrganisation, useRow } from '../../../sync/useCache';
import { Button, Row } from '../../../ui';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { buildStorageReceipt, buildTyreLabels } from '../model/storageDocuments';

export function StorageDocumentButtons({ tyreSet }: { tyreSet: TyreSet }): ReactNode {
  const organisation = useOrganisation();
  const client = useRow('clients', tyreSet.client_id);
  const vehicle = useRow('vehicles', tyreSet.vehicle_id);
  const acceptedBy = useRow('employees', tyreSet.accepted_by);
  const { sharePdf, isSharing } = useSharePdf();
  if (!client || tyreSet.status === 'cancelled') {
    return null;
  }

  const data = { tyreSet, organisation, client, vehicle, acceptedBy };

  return (
    <Row>
      <Button
        fill
        label="Квитанция"
        icon={FilePdfIcon}
        variant="outlined"
        size="small"
        isDisabled={isSharing}
        onPress={() => sharePdf(buildStorageReceipt(data))}
      />
      {tyreSet.status === 'stored' && (
        <Button
          fill
          label="Этикетки"
          icon={QrCodeIcon}
          variant="outlined"
          size="small"
          isDisabled={isSharing}
          onPress={() => sharePdf(buildTyreLabels(data))}
        />
      )}
    </Row>
  );
}
