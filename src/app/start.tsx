export { StartScreen as default } from '../features/unlock/StartScreen';
