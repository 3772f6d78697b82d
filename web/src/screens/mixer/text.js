import locale from '../../assets/locales/mixer.json';
import {registerLocale} from '../../utils/i18n';

/** Translates the Mixer's text. A page of strips would call `useTranslation` a hundred times. */
export const t = registerLocale('mixer', locale);
