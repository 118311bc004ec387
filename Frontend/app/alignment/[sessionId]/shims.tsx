export { ShimsScreen as default } from '../../../components/corrections/ShimsScreen';
