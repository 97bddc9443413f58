import type { Supplier, SupplierOrder } from '@domkrat/core/suppliers/schemas';
import type { ReactNode } from 'react';
import { Button, Row, Section } from '../../../ui';
import { useSupplierOrderSharing } from '../hooks/useSupplierOrderSharing';

interface Props {
  order: SupplierOrder;
  supplier: Supplier;
}

export function SupplierOrderSharing({ order, supplier }: Props): ReactNode {
  const formats = useSupplierOrderSharing(order, supplier);

  return (
    <Section title="Отправить поставщику">
      <Row>
        {formats.map((format) => (
          <Button key={format.label} fill variant="outlined" size="small" {...format} />
        ))}
      </Row>
    </Section>
  );
}
