export { AttentionScreen as default } from '../../screens/attention/attention-screen';
