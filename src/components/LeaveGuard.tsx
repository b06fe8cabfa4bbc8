import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useAppNavigation } from '../infrastructure/routes';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  hasChanges: boolean;
  /** The form is saved, so the screen leaves without asking. */
  isSaved: boolean;
}

/** Asks before the back button or gesture takes a form's changes away. */
export function LeaveGuard({ hasChanges, isSaved }: Props): ReactElement | null {
  const navigation = useAppNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setHeldBack(data.action));
  useEffect(() => {
    // Setup has no screen behind it.
    if (isSaved && navigation.canGoBack()) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);
  if (!heldBack) {
    return null;
  }
  const leave = (): void => {
    setHeldBack(undefined);
    navigation.dispatch(heldBack);
  };
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      action={{ run: leave }}
      onClose={() => setHeldBack(undefined)}
    />
  );
}
