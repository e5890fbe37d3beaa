export { NoteEditorScreen as default } from '../../src/screens/notes/NoteEditorScreen';
