export { ChangeEmailScreen as default } from '../../../screens/settings/change-email-screen';
