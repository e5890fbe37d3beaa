// Hermes lacks Intl.PluralRules, which i18next uses. The polyfill builds on Hermes's own Intl.NumberFormat.
import 'intl-pluralrules';
