export { SpouseDeathScreen as default } from '../../../../screens/spouse-death/spouse-death-screen';
