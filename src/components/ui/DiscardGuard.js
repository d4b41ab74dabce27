import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSheet } from '../../hooks/useSheet';
import ConfirmSheet from './ConfirmSheet';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Asks before the user goes back from a form with unsaved input. `replace` and `popTo` pass. Other
 * props replace the ConfirmSheet's text.
 */
export default function DiscardGuard({ hasUnsavedInput, ...sheetProps }) {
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
      {...sheetProps}
      onConfirm={() => navigation.dispatch(sheet.value)}
    />
  );
}
