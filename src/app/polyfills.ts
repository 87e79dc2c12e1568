// crypto-es and uuid need `crypto.getRandomValues`; crypto-es would silently use `Math.random`.
import "react-native-get-random-values";
// Hermes lacks the time-zone data that @date-fns/tz needs and the plural rules that i18next needs.
// These polyfills use `Intl.getCanonicalLocales` and `Intl.NumberFormat`, which Hermes has.
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-datetimeformat/polyfill-force.js";
// Only UTC offsets are read from it (date-fns writes the text), so the root locale is enough.
import "@formatjs/intl-datetimeformat/locale-data/und.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
