import { useFocusEffect } from '@react-navigation/native';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useCallback } from 'react';
import { useMixQuery } from '../../api/mixes';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import QueryScreen from '../../components/ui/QueryScreen';
import Screen from '../../components/ui/Screen';
import ScrollContent from '../../components/ui/ScrollContent';
import Skeleton from '../../components/ui/Skeleton';
import Workstation from '../../components/workstation/Workstation';
import { WorkstationContext } from '../../components/workstation/WorkstationContext';
import { COLORS } from '../../constants/theme';
import { useAccount } from '../../contexts/AccountContext';
import { useMedia } from '../../contexts/MediaProviders';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../contexts/ToastContext';
import { useOpenedResource } from '../../contexts/useOpenedResource';
import { allowRotation } from '../../services/device/orientation';
import { openWorkstation } from '../../services/mixing/openWorkstation';

function OpenMix({ mixId }) {
  const account = useAccount();
  const media = useMedia();
  const services = useServices();
  const { showError } = useToast();
  const workstation = useOpenedResource(
    useCallback(
      () => openWorkstation({ mixId, account, media, services, onError: showError }),
      [mixId, account, media, services, showError]
    )
  );
  useFocusEffect(allowRotation);
  // A link or a notification can open another screen above this one.
  useFocusEffect(useCallback(() => workstation?.suspendAudio, [workstation]));

  return workstation ? (
    <WorkstationContext value={workstation}>
      <Workstation />
    </WorkstationContext>
  ) : null;
}

export default function MixScreen({ navigation, route }) {
  const { mixId } = route.params;
  const { audioContextFactory } = useServices();
  const mixQuery = useMixQuery(mixId);

  if (!audioContextFactory.isAvailable()) {
    return (
      <Screen header={<Header title="Mix" />}>
        <ScrollContent>
          <EmptyState
            icon={SlidersHorizontal}
            tint={COLORS.accent}
            title="Mixing needs the full app"
            message="Expo Go has no mixing engine. Open this mix in an installed build of Roomtone."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <QueryScreen
      query={mixQuery}
      title="Mix"
      skeleton={<Skeleton cardHeights={[88, 64, 64, 64, 64]} rowCount={0} />}
    >
      {() => <OpenMix mixId={mixId} />}
    </QueryScreen>
  );
}
