export { SignUpScreen as default } from '../../screens/sign-in/sign-up-screen';
