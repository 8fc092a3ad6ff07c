export { PropertiesScreen as default } from '../../screens/properties/properties-screen';
