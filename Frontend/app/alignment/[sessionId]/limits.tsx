export { LimitsScreen as default } from '../../../components/corrections/LimitsScreen';
