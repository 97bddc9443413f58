import type { Client } from '@domkrat/core/clients/schemas';
import type { ReactNode } from 'react';
import { ScrollContent, Section } from '../../../../ui';
import { ClientMessagesSection } from '../../../messages/components/ClientMessagesSection';
import { ClientBalanceSection } from '../../../payments/components/ClientBalanceSection';
import { ContactCard } from '../ContactCard';

export function BalanceTab({ client, header }: { client: Client; header: ReactNode }): ReactNode {
  return (
    <ScrollContent>
      {header}
      <ClientBalanceSection client={client} />
      <Section title="Контакты и реквизиты">
        <ContactCard client={client} />
      </Section>
      <ClientMessagesSection client={client} />
    </ScrollContent>
  );
}
