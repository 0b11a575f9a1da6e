import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useMessages } from '../i18n/locale';
import { ConfirmSheet } from './confirm-sheet';

/** Asks before unsaved changes are left behind. Render `guard`; call `release` once they are saved. */
export function useDiscardGuard(hasChanges: boolean) {
  const t = useMessages();
  const navigation = useNavigation();
  const released = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) =>
    released.current ? navigation.dispatch(data.action) : setLeaving(data.action),
  );

  const guard = leaving && (
    <ConfirmSheet
      title={t.common.discardTitle}
      message={t.common.discardMessage}
      confirmLabel={t.common.discard}
      onCancel={() => setLeaving(undefined)}
      onConfirm={() => {
        setLeaving(undefined);
        navigation.dispatch(leaving);
      }}
    />
  );
  const release = () => {
    released.current = true;
  };
  return { guard, release };
}
