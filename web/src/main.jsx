import '@fontsource/raleway/500.css';
import '@fontsource/raleway/700.css';
import './assets/styles/global.css';
import './utils/i18n';
import {createRoot} from 'react-dom/client';
import App from './App';
import {startSession} from './store/session';
import {applyTheme} from './utils/theme';

applyTheme();
startSession();
createRoot(document.getElementById('root')).render(<App />);
