export { ExportScreen as default } from '../../src/screens/settings/ExportScreen';
