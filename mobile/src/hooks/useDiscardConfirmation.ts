import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmAction } from '../components/overlays/confirm';

/** Asks before the screen closes while `hasChanges`. `message` names what would be lost. */
export function useDiscardConfirmation(hasChanges: boolean, message: string): void {
  const navigation = useNavigation();
  usePreventRemove(hasChanges, ({ data }) => {
    void confirmAction({
      title: 'Discard your changes?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    }).then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
