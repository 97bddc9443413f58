import { sbpLinkSchema } from '@domkrat/core/organisations/settingsSchemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { QrCodeIcon } from 'phosphor-react-native/src/icons/QrCode';
import { ScanIcon } from 'phosphor-react-native/src/icons/Scan';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { allowBlank } from '../../../common/formValues';
import { useOrganisation } from '../../../sync/useCache';
import { Button, FormTextField, Notice } from '../../../ui';
import { SbpScannerSheet } from '../components/SbpScannerSheet';
import { SettingsForm } from '../components/SettingsForm';

const formSchema = z.object({ sbp_link: allowBlank(sbpLinkSchema) });

export function SbpSettingsScreen(): ReactNode {
  const { sbp_link } = useOrganisation();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { sbp_link: sbp_link ?? '' },
  });
  const link = useWatch({ control: form.control, name: 'sbp_link' });
  const [isScanning, setIsScanning] = useState(false);

  function applyScannedLink(scannedLink: string): void {
    setIsScanning(false);
    form.setValue('sbp_link', scannedLink, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <SettingsForm title="Оплата по СБП" form={form}>
      <Notice
        tone="brand"
        icon={QrCodeIcon}
        title="QR-код выдаёт ваш банк"
        message="Приложение покажет его клиенту при оплате. Поступление денег кассир проверяет в банке."
      />
      <Button
        label="Сканировать QR-код"
        variant="outlined"
        icon={ScanIcon}
        onPress={() => setIsScanning(true)}
      />
      <FormTextField
        control={form.control}
        name="sbp_link"
        label="Ссылка СБП"
        placeholder="https://qr.nspk.ru/…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      {sbpLinkSchema.safeParse(link).success && (
        <Notice
          tone="success"
          icon={CheckCircleIcon}
          title="Ссылка подходит"
          message="Перед первой оплатой откройте код в приложении банка и сверьте получателя."
        />
      )}
      {isScanning && (
        <SbpScannerSheet onScanned={applyScannedLink} onClose={() => setIsScanning(false)} />
      )}
    </SettingsForm>
  );
}
