export { PropertyEditorScreen as default } from '../../../../screens/property-form/property-editor-screen';
