export { TaskEditorScreen as default } from '../../src/screens/tasks/TaskEditorScreen';
