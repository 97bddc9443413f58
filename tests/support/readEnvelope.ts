/** The failed responses whose `status` and `error` nobody has read. */
export const uncheckedFailures = new Set<object>();

/** Returns the JSON envelope in `text` together with the HTTP `status`. */
export function parseEnvelope(url: string, status: number, text: string) {
  const envelope = JSON.parse(text);
  if (status < 300) {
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

export async function readEnvelope(response: Response) {
  return parseEnvelope(response.url, response.status, await response.text());
}
