export { AdjustmentsScreen as default } from '../../../../../screens/adjustments/adjustments-screen';
