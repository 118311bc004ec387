export { SoftFootCheckScreen as default } from '../../../components/corrections/SoftFootCheckScreen';
