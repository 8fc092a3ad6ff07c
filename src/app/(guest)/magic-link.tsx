export { MagicLinkScreen as default } from '../../screens/sign-in/mailed-code-screens';
