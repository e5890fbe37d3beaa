export { BusinessScreen as default } from '../../src/screens/settings/BusinessScreen';
