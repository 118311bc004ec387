export { SoftFootScreen as default } from '../../../components/corrections/SoftFootScreen';
