export { PileScreen as default } from '../../../../../screens/receipts/pile-screen';
