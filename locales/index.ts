import type { Translation } from '@/types/i18n';

import * as en from './en';
import * as tr from './tr';

export const resources: { en: typeof en; tr: Translation<typeof en> } = { en, tr };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
