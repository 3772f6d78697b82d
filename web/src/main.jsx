import '@fontsource/raleway/500.css';
import '@fontsource/raleway/700.css';
import './assets/styles/global.css';
import './utils/i18n';
import {createRoot} from 'react-dom/client';
import App from './App';
import {enterRole, getRoleAt} from './screens/join/roles';
import {startSession} from './store/session';
import {applyTheme} from './utils/theme';

// The socket, the role's chunk and the fonts all load while React starts.
startSession();
const initialRole = getRoleAt(window.location.pathname);
if (initialRole) {
  enterRole(initialRole);
}
applyTheme();
createRoot(document.getElementById('root')).render(<App />);
