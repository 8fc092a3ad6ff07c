export { ChangePasswordScreen as default } from '../../../screens/settings/change-password-screen';
