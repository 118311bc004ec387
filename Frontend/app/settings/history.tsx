export { HistoryExportScreen as default } from '../../components/settings/HistoryExportScreen';
