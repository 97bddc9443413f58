import type { Client } from '@domkrat/core/clients/schemas';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button, Row } from '../../../ui';
import { useClientBalance } from '../hooks/useAccountQueries';
import { TransferFormSheet } from './TransferFormSheet';

export function AccountFooter({ client }: { client: Client }): ReactNode {
  const navigation = useNavigation();
  const balanceQuery = useClientBalance(client.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  // The form takes its defaults from the unpaid invoices, so it waits for their first response.
  const isFormReady = !balanceQuery.isLoading || balanceQuery.failureCount > 0;
  return (
    <Row>
      <Button fill label="Внести перевод" variant="outlined" onPress={() => setIsSheetOpen(true)} />
      <Button
        fill
        label="Выставить счёт"
        onPress={() => navigation.navigate('NewInvoice', { clientId: client.id })}
      />
      {isSheetOpen && isFormReady && (
        <TransferFormSheet
          client={client}
          invoices={balanceQuery.data?.unpaid_invoices ?? []}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}
