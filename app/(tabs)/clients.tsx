export { ClientsScreen as default } from '../../src/screens/clients/ClientsScreen';
