// A Jest setup file that replaces Node's Intl with the polyfills that the app loads on Hermes.
import "@formatjs/intl-locale/polyfill-force.js";
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-datetimeformat/polyfill-force.js";
import "@formatjs/intl-datetimeformat/locale-data/und.js";
import "@formatjs/intl-datetimeformat/add-all-tz.js";
