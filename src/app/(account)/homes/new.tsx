export { WizardScreen as default } from '../../../screens/property-form/wizard-screen';
