export { TasksScreen as default } from '../../src/screens/tasks/TasksScreen';
