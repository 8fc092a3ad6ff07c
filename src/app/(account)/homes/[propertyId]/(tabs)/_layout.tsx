export { PropertyTabs as default } from '../../../../../screens/shell/property-tabs';
