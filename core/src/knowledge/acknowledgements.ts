import type { Acknowledgement, Doc } from './schemas';

/** Returns the employee's acknowledgement of a version that still counts. */
export function findCurrentAcknowledgement(
  doc: Doc,
  acknowledgements: readonly Acknowledgement[],
  employeeId: string,
): Acknowledgement | undefined {
  return acknowledgements.find(
    ({ doc_id, employee_id, version }) =>
      doc_id === doc.id && employee_id === employeeId && version >= doc.required_version,
  );
}

/** Returns the procedures that the employee must acknowledge, oldest first. */
export function listPendingProcedures(
  docs: readonly Doc[],
  acknowledgements: readonly Acknowledgement[],
  employeeId: string,
): Doc[] {
  return docs
    .filter((doc) => doc.requires_ack)
    .filter((doc) => !findCurrentAcknowledgement(doc, acknowledgements, employeeId))
    .sort((first, second) => Date.parse(first.updated_at) - Date.parse(second.updated_at));
}
