export { CurrentStepScreen as default } from '../../../components/flow/CurrentStepScreen';
