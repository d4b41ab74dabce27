import { useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';

function PresentedModal({ onDismiss, ...props }) {
  const reportDismissal = useEffectEvent(() => onDismiss?.());
  useEffect(() => () => reportDismissal(), []);
  return <View {...props} />;
}

/** Unlike the preset's mock, this one calls `onDismiss` as iOS does. */
export default function FakeModal({ visible = true, ...props }) {
  return visible ? <PresentedModal {...props} /> : null;
}
