export { DeletedScreen as default } from '../../screens/deleted/deleted-screen';
