export { ToleranceTableScreen as default } from '../../components/settings/ToleranceTableScreen';
