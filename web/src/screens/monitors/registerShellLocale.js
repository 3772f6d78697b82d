import locale from '../../assets/locales/monitorsShell.json';
import {registerLocale} from '../../utils/i18n';

// These texts load with the engineer's shell; the rest load with the Monitors screen.
registerLocale('monitorsShell', locale);
