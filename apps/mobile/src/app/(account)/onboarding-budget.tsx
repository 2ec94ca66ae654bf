export { BudgetStepScreen as default } from '../../features/onboarding/budget-step-screen';
