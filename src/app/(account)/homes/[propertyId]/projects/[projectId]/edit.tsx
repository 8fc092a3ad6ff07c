export { ProjectEditorScreen as default } from '../../../../../../screens/projects/project-editor-screen';
