export { RestoreScreen as default } from '../../components/settings/RestoreScreen';
