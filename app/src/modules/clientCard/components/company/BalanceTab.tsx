import type { Client } from '@domkrat/core/clients/schemas';
import type { ReactNode } from 'react';
import { ScrollContent, Section } from '../../../../ui';
import { AccountSection } from '../../../invoices/components/AccountSection';
import { ClientMessagesSection } from '../../../messages/components/ClientMessagesSection';
import { ClientBalanceSection } from '../../../payments/components/ClientBalanceSection';
import { ContactCard } from '../ContactCard';

export function BalanceTab({ client, header }: { client: Client; header: ReactNode }): ReactNode {
  return (
    <ScrollContent>
      {header}
      <AccountSection client={client} />
      <ClientBalanceSection client={client} />
      <Section title="Контакты и реквизиты">
        <ContactCard client={client} />
      </Section>
      <ClientMessagesSection client={client} />
    </ScrollContent>
  );
}
