export { ArchiveScreen as default } from '../screens/archive/archive-screen';
