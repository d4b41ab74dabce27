import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { View } from 'react-native';
import { useCampApplications } from '../../api/camps';
import { useProduct } from '../../api/products';
import ApplicationCard from '../../components/sales/ApplicationCard';
import LaunchEmptyState from '../../components/sales/LaunchEmptyState';
import LaunchHeader from '../../components/sales/LaunchHeader';
import Chip from '../../components/ui/Chip';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Segments from '../../components/ui/Segments';
import Skeleton from '../../components/ui/Skeleton';
import { COLORS } from '../../constants/theme';
import { formatCount } from '../../utils/text';

const SEGMENTS = [
  { value: 'pending', label: 'To review', emptyTitle: 'Nothing to review' },
  { value: 'accepted', label: 'Accepted', emptyTitle: 'Nobody accepted yet' },
  { value: undefined, label: 'All', emptyTitle: 'No applications yet' },
];

export default function ApplicationsScreen({ route }) {
  const { productId } = route.params;
  const [status, setStatus] = useState('pending');
  const applicationsQuery = useCampApplications(productId, status);
  const { data: camp } = useProduct(productId);

  return (
    <Screen
      header={
        <LaunchHeader productId={productId} title="Applications">
          {camp?.seats ? (
            <View>
              <Chip
                label={`${formatCount(camp.seatsLeft, 'seat')} left`}
                tint={camp.seatsLeft > 0 ? COLORS.accent : COLORS.highlight}
              />
            </View>
          ) : null}
        </LaunchHeader>
      }
      controls={<Segments options={SEGMENTS} value={status} onChange={setStatus} />}
    >
      <PagedList
        query={applicationsQuery}
        isGrouped={false}
        // The key keeps an open sheet from moving to another applicant when a row is recycled.
        renderItem={(application) => (
          <ApplicationCard key={application.id} application={application} />
        )}
        skeleton={<Skeleton cardHeights={[180, 180]} rowCount={0} />}
        emptyState={
          <LaunchEmptyState
            productId={productId}
            icon={Inbox}
            tint={COLORS.highlight}
            title={SEGMENTS.find(({ value }) => value === status).emptyTitle}
            message="People apply through your Camp’s link, in the app or on the web."
          />
        }
      />
    </Screen>
  );
}
