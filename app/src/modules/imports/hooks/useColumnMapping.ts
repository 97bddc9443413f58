import {
  listMissingFields,
  listPermittedFields,
  type ImportEntityType,
  type ImportField,
} from '@domkrat/core/imports/fields';
import type { FileLayout } from '@domkrat/core/imports/schemas';
import { mapValues, partition } from 'es-toolkit';
import { useState } from 'react';
import { usePermissions } from '../../../sync/useCache';

interface ColumnSelection {
  /** The fields that need a decision come first. */
  fields: ImportField[];
  /** The column index of each field, or null for a field that is not read. */
  mapping: Record<string, number | null>;
  missingFields: ImportField[];
  selectColumn: (field: string, columnIndex: number | null) => void;
}

export function useColumnMapping(
  entityType: ImportEntityType,
  layout: FileLayout,
): ColumnSelection {
  const fields = partition(
    listPermittedFields({ entityType, permissions: usePermissions() }),
    (field) => layout.unresolved_fields.includes(field),
  ).flat();
  const [mapping, setMapping] = useState(() =>
    Object.fromEntries(fields.map((field) => [field, layout.column_mapping[field] ?? null])),
  );

  /** A column belongs to one field, so selecting it clears its previous field. */
  function selectColumn(field: string, columnIndex: number | null): void {
    setMapping({
      ...mapValues(mapping, (index) => (index === columnIndex ? null : index)),
      [field]: columnIndex,
    });
  }

  return { fields, mapping, missingFields: listMissingFields(entityType, mapping), selectColumn };
}
