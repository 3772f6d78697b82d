export {default} from '../screens/ConsoleSettings';
