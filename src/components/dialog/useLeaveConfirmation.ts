import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { confirmAction } from './confirmAction';

type DiscardQuestion = { title: string; message: string };

export function confirmDiscard(question: DiscardQuestion): Promise<boolean> {
  return confirmAction({
    ...question,
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    isDestructive: true,
  });
}

/** While `isRequired`, the header button, the back gesture and Android's back button ask first. */
export function useLeaveConfirmation(isRequired: boolean, question: DiscardQuestion): void {
  const navigation = useNavigation();
  usePreventRemove(isRequired, ({ data: { action } }) => {
    void confirmDiscard(question).then((isConfirmed) => isConfirmed && navigation.dispatch(action));
  });
}
