/** The failed responses whose `status` and `error` nobody has read. */
export const uncheckedFailures = new Set<object>();

/** Returns the JSON envelope together with the HTTP `status`. */
export async function readEnvelope(response: Response) {
  const { ok, status, url } = response;
  const envelope = await response.json();
  if (ok) {
    return { status, ...envelope };
  }

  const failure = { url, status, error: envelope.error };
  uncheckedFailures.add(failure);

  return {
    get status() {
      uncheckedFailures.delete(failure);
      return status;
    },
    get error() {
      uncheckedFailures.delete(failure);
      return envelope.error;
    },
  };
}
