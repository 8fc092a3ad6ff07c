export { SaleScreen as default } from '../../../../../screens/sale/sale-screen';
