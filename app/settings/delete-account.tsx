export { DeleteAccountScreen as default } from '../../src/screens/settings/DeleteAccountScreen';
