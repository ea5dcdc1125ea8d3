import { createInstance } from 'i18next';

import deeptime from '@/locales/en/deeptime.json';
import downloads from '@/locales/en/downloads.json';
import lead from '@/locales/en/lead.json';
import map from '@/locales/en/map.json';
import trail from '@/locales/en/trail.json';

const en = { ...lead, ...downloads, ...map, ...deeptime, ...trail };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders no markup, so escaping would only corrupt titles and users' text.
  interpolation: { escapeValue: false },
});
