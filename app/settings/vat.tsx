export { VatScreen as default } from '../../src/screens/settings/VatScreen';
