import { useNavigation } from '@react-navigation/native';
import Gift from 'lucide-react-native/icons/gift';
import { useReclaimAllocation, useStorage, useStorageAllocations } from '../../api/storage';
import GiveSpaceSheet from '../../components/drive/GiveSpaceSheet';
import StorageCard from '../../components/drive/StorageCard';
import PersonRow from '../../components/people/PersonRow';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import PagedList from '../../components/ui/PagedList';
import QueryScreen from '../../components/ui/QueryScreen';
import Row from '../../components/ui/Row';
import RowGroup from '../../components/ui/RowGroup';
import Screen from '../../components/ui/Screen';
import SectionHeader from '../../components/ui/SectionHeader';
import Skeleton from '../../components/ui/Skeleton';
import { FILE_KINDS } from '../../constants/fileKinds';
import { useAccount } from '../../contexts/AccountContext';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { formatByteSize } from '../../utils/byteSizes';
import { formatCount } from '../../utils/text';

function AllocationRow({ allocation: { id, user, sizeBytes, isGiven } }) {
  const reclaimAllocation = useReclaimAllocation();
  const { showToast } = useToast();
  const onSuccess = ({ reclaimedBytes }) =>
    showToast(`${formatByteSize(reclaimedBytes)} is yours again`);
  return (
    <PersonRow
      user={user}
      subtitle={`${isGiven ? 'You gave' : 'Gave you'} ${formatByteSize(sizeBytes)}`}
      action={
        isGiven ? (
          <Button
            variant="link"
            label="Take back"
            accessibilityLabel={`Take back unused space from ${user.displayName}`}
            isLoading={reclaimAllocation.isPending}
            requiresConnection
            onPress={() => reclaimAllocation.mutate(id, { onSuccess })}
          />
        ) : null
      }
    />
  );
}

function LoadedStorage({ storage }) {
  const navigation = useNavigation();
  const allocationsQuery = useStorageAllocations();
  const { invalidateResources } = useAccount();
  const giveSheet = useSheet();

  const header = (
    <>
      <StorageCard storage={storage} />
      <RowGroup>
        {storage.kinds.map(({ kind, fileCount, sizeBytes }) => (
          <Row
            key={kind}
            icon={FILE_KINDS[kind].icon}
            tint={FILE_KINDS[kind].tint}
            title={FILE_KINDS[kind].label}
            subtitle={`${formatCount(fileCount, 'file')} · ${formatByteSize(sizeBytes)}`}
            hasChevron
            onPress={() => navigation.navigate('DriveSearch', { kind })}
          />
        ))}
      </RowGroup>
      <SectionHeader
        title="Shared space"
        action={
          storage.allocatableBytes > 0 && {
            label: 'Give space',
            requiresConnection: true,
            onPress: () => giveSheet.openWith(storage.allocatableBytes),
          }
        }
      />
    </>
  );

  return (
    <Screen header={<Header title="Storage" />}>
      <PagedList
        query={{ ...allocationsQuery, refetch: () => invalidateResources(['storage']) }}
        header={header}
        renderItem={(allocation) => <AllocationRow allocation={allocation} />}
        emptyState={
          <EmptyState
            isCompact
            icon={Gift}
            title="No space shared yet"
            message="Space that you buy is yours for good, and you can give some of it to a bandmate."
          />
        }
      />
      <GiveSpaceSheet {...giveSheet.props} allocatableBytes={giveSheet.value} />
    </Screen>
  );
}

export default function StorageScreen() {
  return (
    <QueryScreen
      query={useStorage()}
      title="Storage"
      skeleton={<Skeleton cardHeights={[112]} rowCount={3} />}
    >
      {(storage) => <LoadedStorage storage={storage} />}
    </QueryScreen>
  );
}
