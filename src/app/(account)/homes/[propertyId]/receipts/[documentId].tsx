export { ReceiptScreen as default } from '../../../../../screens/receipts/receipt-screen';
