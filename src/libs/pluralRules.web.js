// Browsers have Intl.PluralRules, so the web build needs no polyfill.
