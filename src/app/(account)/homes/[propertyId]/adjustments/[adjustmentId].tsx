export { AdjustmentEditorScreen as default } from '../../../../../screens/adjustments/adjustment-editor-screen';
