export { RowEditorScreen as default } from '../../features/review/rows/row-editor-screen';
