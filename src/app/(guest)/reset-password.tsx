export { ResetPasswordScreen as default } from '../../screens/sign-in/mailed-code-screens';
