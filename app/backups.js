export {default} from '../screens/Backups';
