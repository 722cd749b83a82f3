export { CategoriesScreen as default } from '../../features/organize/CategoriesScreen';
