export { NumberScreen as default } from '../../src/screens/settings/NumberScreen';
