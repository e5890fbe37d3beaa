export { BlockedNumbersScreen as default } from '../../src/screens/clients/BlockedNumbersScreen';
