export { RuleEditorScreen as default } from '../../features/recurring/rule-editor-screen';
