export { ProjectScreen as default } from '../../../../../../screens/projects/project-screen';
