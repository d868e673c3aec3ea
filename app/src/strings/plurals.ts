// Hermes has no Intl.PluralRules, and without it i18next counts in every language as in English.
import 'intl-pluralrules';
