export { ContactImportScreen as default } from '../../src/screens/clients/import/ContactImportScreen';
