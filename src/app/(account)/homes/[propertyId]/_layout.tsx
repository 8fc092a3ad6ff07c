export { PropertyLayout as default } from '../../../../screens/shell/property-layout';
