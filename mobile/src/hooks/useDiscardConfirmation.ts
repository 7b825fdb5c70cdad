import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../components/overlays/confirmDiscard';

/** Asks before the screen closes while `hasChanges`. */
export function useDiscardConfirmation(hasChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasChanges, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
