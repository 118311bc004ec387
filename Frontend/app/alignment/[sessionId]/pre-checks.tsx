export { PreChecksScreen as default } from '../../../components/corrections/PreChecksScreen';
