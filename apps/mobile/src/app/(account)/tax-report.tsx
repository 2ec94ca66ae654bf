export { TaxReportScreen as default } from '../../features/tax-report/tax-report-screen';
