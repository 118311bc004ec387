export { LibraryScreen as default } from '../../components/machines/LibraryScreen';
