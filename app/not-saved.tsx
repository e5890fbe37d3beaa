export { NotSavedScreen as default } from '../src/screens/sync/NotSavedScreen';
