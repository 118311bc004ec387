export { LockedFeetScreen as default } from '../../../components/corrections/LockedFeetScreen';
