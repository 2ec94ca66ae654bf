export { CurrencyStepScreen as default } from '../../features/onboarding/currency-step-screen';
