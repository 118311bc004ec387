import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

const PICKER_ROUTE_NAME = 'machines/pick';

/** Returns a function that removes the machine picker from below the calling screen, once a machine is chosen. */
export function useRemovePicker(): () => void {
  const navigation = useNavigation();
  return function removePicker() {
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.name !== PICKER_ROUTE_NAME);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };
}
