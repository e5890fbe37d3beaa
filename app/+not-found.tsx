export { NotFoundScreen as default } from '../src/screens/root/NotFoundScreen';
