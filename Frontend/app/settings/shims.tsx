export { ShimSetsScreen as default } from '../../components/corrections/ShimSetsScreen';
