// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

const i18n = createInstance();

void i18n.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // The output is rendered as text or spoken, never parsed as HTML.
    interpolation: { escapeValue: false },
});

/** Screens and services share this function, since services run with no React tree. */
export const t = i18n.t;
