import { useTranslation } from 'react-i18next';

import { i18n, type Translate } from './i18n';

/** `t`, restricted to existing keys. A `count` parameter selects the `_one` or `_other` form. */
export function useTranslate(): Translate {
  return useTranslation(undefined, { i18n }).t as Translate;
}
