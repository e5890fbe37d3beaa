export { ClientEditorScreen as default } from '../../src/screens/clients/ClientEditorScreen';
