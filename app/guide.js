export {default} from '../screens/Guide';
