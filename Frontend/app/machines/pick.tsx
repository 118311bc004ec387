export { MachinePickerScreen as default } from '../../components/machines/MachinePickerScreen';
