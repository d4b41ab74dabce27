import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSheet } from '../../hooks/useSheet';
import ConfirmSheet from './ConfirmSheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the user goes back from a form with unsaved input. `replace` and `popTo` pass. */
export default function DiscardGuard({ hasUnsavedInput }) {
  const navigation = useNavigation();
  const sheet = useSheet();

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      sheet.openWith(action);
    } else {
      navigation.dispatch(action);
    }
  });

  return (
    <ConfirmSheet
      {...sheet.props}
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(sheet.value)}
    />
  );
}
