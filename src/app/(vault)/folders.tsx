export { FoldersScreen as default } from '../../features/organize/FoldersScreen';
