import {
  listImportFields,
  type ImportEntityType,
  type ImportField,
} from '@domkrat/core/imports/fields';
import type { FileLayout } from '@domkrat/core/imports/schemas';
import { mapValues } from 'es-toolkit';
import { useState } from 'react';
import { useHasPermission } from '../../../sync/useCache';

interface ColumnSelection {
  fields: ImportField[];
  /** The column index of each field, or null for a field that is not read. */
  mapping: Record<string, number | null>;
  hasName: boolean;
  selectColumn: (field: string, columnIndex: number | null) => void;
}

export function useColumnMapping(
  entityType: ImportEntityType,
  layout: FileLayout,
): ColumnSelection {
  const fields = listImportFields({ entityType, canViewCost: useHasPermission('cost.view') });
  const [mapping, setMapping] = useState(() =>
    Object.fromEntries(fields.map((field) => [field, layout.column_mapping[field] ?? null])),
  );
  const hasName = (mapping.name ?? mapping.last_name ?? null) !== null;

  /** A column belongs to one field, so selecting it clears its previous field. */
  function selectColumn(field: string, columnIndex: number | null): void {
    setMapping({
      ...mapValues(mapping, (index) => (index === columnIndex ? null : index)),
      [field]: columnIndex,
    });
  }

  return { fields, mapping, hasName, selectColumn };
}
