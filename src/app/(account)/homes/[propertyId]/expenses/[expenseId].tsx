export { ExpenseScreen as default } from '../../../../../screens/expense/expense-screen';
