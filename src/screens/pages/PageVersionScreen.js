import { useRestoreVersion, useVersion } from '../../api/pages';
import VersionChange from '../../components/pages/VersionChange';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import Skeleton from '../../components/ui/Skeleton';
import { usePageRecord } from '../../contexts/PagesContext';
import { useToast } from '../../contexts/ToastContext';
import { usePageAccess } from '../../hooks/usePageAccess';
import { usePageLook } from '../../hooks/usePageLook';
import { formatDayAndTime } from '../../utils/dates';
import { describeVersion } from '../../utils/pages/pageLabels';

export default function PageVersionScreen({ navigation, route }) {
  const { pageId } = route.params;
  const version = Number(route.params.version);
  const query = useVersion({ pageId, version, compareTo: route.params.compareTo ?? version - 1 });
  const isCurrent = usePageRecord(pageId, (record) => record.baseVersion === version);
  const { canEdit } = usePageAccess(pageId);
  const look = usePageLook(pageId);
  const restoreVersion = useRestoreVersion();
  const { showToast } = useToast();

  function handleRestored() {
    showToast('Version restored');
    navigation.popTo('Page', { pageId });
  }

  const footer = query.data && canEdit && !isCurrent && (
    <>
      <Button
        label="Restore this version"
        isLoading={restoreVersion.isPending}
        requiresConnection
        onPress={() => restoreVersion.mutate({ pageId, version }, { onSuccess: handleRestored })}
      />
      <AppText variant="caption" isCentered>
        What’s on the page now stays in the history.
      </AppText>
    </>
  );
  const header = (
    <Header
      title={query.data ? formatDayAndTime(query.data.createdAt) : 'Version'}
      subtitle={query.data && describeVersion(query.data)}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <PagedList
        query={query}
        items={query.data?.changes ?? []}
        keyExtractor={(change) => `${change.type}:${change.id}`}
        isGrouped={false}
        renderItem={(change) => <VersionChange change={change} look={look} />}
        skeleton={<Skeleton cardHeights={[48, 140, 140]} rowCount={0} />}
      />
    </Screen>
  );
}
