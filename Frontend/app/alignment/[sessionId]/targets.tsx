export { TargetsScreen as default } from '../../../components/corrections/TargetsScreen';
