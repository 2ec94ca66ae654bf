export { DetailScreen as default } from '../../../features/transaction-detail/detail-screen';
