export {default} from '../../screens/Status';
