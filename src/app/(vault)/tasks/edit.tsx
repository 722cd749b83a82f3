export { TaskFormScreen as default } from '../../../features/tasks/TaskFormScreen';
