export { DeleteAccountScreen as default } from '../../../screens/settings/delete-account-screen';
