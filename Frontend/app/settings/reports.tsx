export { ReportDetailsScreen as default } from '../../components/settings/ReportDetailsScreen';
