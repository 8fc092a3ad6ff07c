export { ViewerScreen as default } from '../../../../../screens/viewer/viewer-screen';
