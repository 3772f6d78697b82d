export {default} from '../../screens/Setup';
