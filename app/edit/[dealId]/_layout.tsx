export { DealEditorLayout as default } from '../../../src/screens/DealEditorLayout';
