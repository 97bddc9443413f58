import type { Employee } from '@domkrat/core/employees/schemas';
import { findCurrentAcknowledgement } from '@domkrat/core/knowledge/acknowledgements';
import type { Acknowledgement, Doc } from '@domkrat/core/knowledge/schemas';
import type { UseQueryResult } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import { useServerQuery } from '../../../api/useServerQuery';
import { sortByName } from '../../../common/sortByName';
import { useRows } from '../../../sync/useCache';
import { buildListAcknowledgementsRequest } from '../services/docRequests';

interface DocReaders {
  query: UseQueryResult<Acknowledgement[]>;
  readers: Employee[];
  pendingEmployees: Employee[];
}

/** Splits the active employees by whether they have acknowledged the required version. */
export function useDocReaders(doc: Doc): DocReaders {
  const query = useServerQuery(buildListAcknowledgementsRequest(doc.id));
  const employees = sortByName(useRows('employees')).filter((employee) => employee.active);
  const [readers, pendingEmployees] = partition(
    employees,
    ({ id }) => findCurrentAcknowledgement(doc, query.data ?? [], id) !== undefined,
  );

  return { query, readers, pendingEmployees };
}
