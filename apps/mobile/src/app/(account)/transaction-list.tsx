export { FilteredTransactionsScreen as default } from '../../features/transactions/transactions-screen';
