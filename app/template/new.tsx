export { TemplateEditorScreen as default } from '../../src/screens/templates/TemplateEditorScreen';
