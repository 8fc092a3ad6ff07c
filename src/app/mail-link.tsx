export { MailLinkScreen as default } from '../screens/sign-in/mail-link-screen';
