import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useToast } from '../contexts/ToastContext';

/** Registers the push gateway and offers to open the subject of each message. */
export function usePushMessages() {
  const { pushGateway } = useServices();
  const { showToast } = useToast();
  const openPath = useLinkTo();
  const showMessage = useEffectEvent(({ text, linkPath }) =>
    showToast(text, { label: 'Open', onPress: () => openPath(linkPath) })
  );

  useEffect(() => {
    pushGateway.register().catch(() => {
      // Without push, the same messages still reach the notifications screen.
    });
    return pushGateway.onMessage((message) => showMessage(message));
  }, [pushGateway]);
}
