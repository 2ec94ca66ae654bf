export { RecurringScreen as default } from '../../features/recurring/recurring-screen';
