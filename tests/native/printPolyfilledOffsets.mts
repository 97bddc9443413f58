// Prints tzOffset for each [timeZone, instant] pair of the JSON argument. It runs in its own
// process because it reduces the global Intl to what Hermes has on both platforms.
import { tzOffset } from '@date-fns/tz';

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');

await import('@domkrat/app/device/native/timeZonePolyfill');

const cases: [string, string][] = JSON.parse(process.argv[2]);
console.log(
  JSON.stringify(cases.map(([timeZone, instant]) => tzOffset(timeZone, new Date(instant)))),
);
