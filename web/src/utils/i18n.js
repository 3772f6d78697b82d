import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import common from '../assets/locales/common.json';

const LANGUAGE = 'en';

i18next.use(initReactI18next).init({
  lng: LANGUAGE,
  defaultNS: 'common',
  fallbackNS: 'common',
  // Stating the separator spares each lookup a check for natural-language keys.
  keySeparator: '.',
  resources: {[LANGUAGE]: {common}},
  // React escapes text itself.
  interpolation: {escapeValue: false},
});

/**
 * Adds a feature's locale file as `namespace`. Its `errors` and `confirmations`
 * join the common ones, where `request` finds them by code and reason.
 *
 * Returns the namespace's `t`, which is cheaper than `useTranslation` for
 * components that render many times.
 */
export function registerLocale(namespace, resources) {
  const {errors = {}, confirmations = {}} = resources;
  i18next.addResourceBundle(LANGUAGE, namespace, resources);
  i18next.addResourceBundle(
    LANGUAGE,
    'common',
    {errors, confirmations},
    true,
    true,
  );
  return i18next.getFixedT(LANGUAGE, namespace);
}

export default i18next;
