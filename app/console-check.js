export {default} from '../screens/ConsoleCheck';
