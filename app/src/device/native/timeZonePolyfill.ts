// tzOffset of @date-fns/tz formats with `timeZoneName: 'longOffset'` in en-US, which the
// Intl.DateTimeFormat of Hermes does not support on both platforms.
import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
