import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import { ShareNetworkIcon } from 'phosphor-react-native/src/icons/ShareNetwork';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useDevice } from '../../../device/DeviceContext';
import { showErrorToast } from '../../../stores/toastStore';
import { useOrganisation } from '../../../sync/useCache';
import { Button, Card, Column, Row, Text } from '../../../ui';
import { useSharePdf } from '../../documents/hooks/useSharePdf';
import { buildBookingPoster } from '../model/bookingPoster';

export function BookingLinkCard({ url }: { url: string }): ReactNode {
  const organisation = useOrganisation();
  const { files } = useDevice();
  const { sharePdf, isSharing } = useSharePdf();

  return (
    <Card gap={12}>
      <Row gap={12}>
        <View accessible role="img" aria-label="QR-код страницы записи">
          <QRCode value={url} size={104} quietZone={10} />
        </View>
        <Column fill gap={4}>
          <Text variant="smallStrong" selectable>
            {url}
          </Text>
          <Text variant="detail" color="secondary">
            Добавьте ссылку на карты и в соцсети, а код повесьте у входа.
          </Text>
        </Column>
      </Row>
      <Button
        label="Поделиться ссылкой"
        icon={ShareNetworkIcon}
        variant="outlined"
        onPress={() => files.shareText(url).catch(showErrorToast)}
      />
      <Button
        label="QR-код для печати"
        icon={PrinterIcon}
        variant="outlined"
        isLoading={isSharing}
        onPress={() => sharePdf(buildBookingPoster(organisation, url))}
      />
    </Card>
  );
}
