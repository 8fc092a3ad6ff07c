export { GuestLayout as default } from '../../screens/shell/guest-layout';
