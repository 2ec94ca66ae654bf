export { BudgetEditorScreen as default } from '../../features/budgets/budget-editor-screen';
