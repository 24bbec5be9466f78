import { createInstance } from 'i18next';

import { LIMITS } from '../domain/limits';
import { en } from './en';
import type { TranslationKey } from './translationKey';

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // React escapes text, and the report's HTML is escaped where it is built.
  interpolation: { escapeValue: false, defaultVariables: LIMITS },
});

export type Translate = (
  key: TranslationKey,
  parameters?: Record<string, string | number>,
) => string;

export const translate: Translate = (key, parameters) => i18n.t(key, parameters ?? {});

export { i18n };
