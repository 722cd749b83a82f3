export { SetupScreen as default } from '../features/unlock/SetupScreen';
