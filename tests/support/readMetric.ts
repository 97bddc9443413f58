/** Returns the value of a metric without labels. */
export async function readMetric({ metricsUrl }: { metricsUrl: string }, name: string) {
  const lines = (await (await fetch(metricsUrl)).text()).split('\n');
  return Number(lines.find((line) => line.startsWith(`${name} `))?.slice(name.length));
}
