export { AccountLayout as default } from '../../screens/shell/account-layout';
