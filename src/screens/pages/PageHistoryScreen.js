import { useVersionGroups, useVersions } from '../../api/pages';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import Header from '../../components/ui/Header';
import PagedList from '../../components/ui/PagedList';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import Sheet from '../../components/ui/Sheet';
import { usePageRecord } from '../../contexts/PagesContext';
import { useSheet } from '../../hooks/useSheet';
import { formatDay, formatTime } from '../../utils/dates';
import { describeVersion, getPageTitle } from '../../utils/pages/pageLabels';
import { formatCount } from '../../utils/text';

function GroupVersions({ pageId, group, onOpen }) {
  const query = useVersions(pageId, { minVersion: group.firstVersion, maxVersion: group.version });
  return (
    <PagedList
      query={query}
      renderItem={(item) => (
        <Row
          title={`Version ${item.version}`}
          subtitle={`${formatTime(item.createdAt)} · ${describeVersion(item)}`}
          hasChevron
          onPress={() => onOpen(item)}
        />
      )}
    />
  );
}

export default function PageHistoryScreen({ navigation, route }) {
  const { pageId } = route.params;
  const groupsQuery = useVersionGroups(pageId);
  const title = usePageRecord(pageId, ({ summary }) => getPageTitle(summary));
  const groupSheet = useSheet();

  function openVersion({ version, firstVersion = version }) {
    groupSheet.close();
    const params = { pageId, version: String(version), compareTo: String(firstVersion - 1) };
    navigation.navigate('PageVersion', params);
  }

  function renderGroup(group, index) {
    const versionCount = group.version - group.firstVersion + 1;
    const versionsButton = versionCount > 1 && (
      <Button
        variant="link"
        label={formatCount(versionCount, 'version')}
        onPress={() => groupSheet.openWith(group)}
      />
    );
    return (
      <Row
        leading={group.author ? <Avatar user={group.author} /> : null}
        title={`${formatTime(group.createdAt)}${index === 0 ? ' · Current' : ''}`}
        subtitle={describeVersion(group)}
        hasChevron={!versionsButton}
        action={versionsButton}
        onPress={() => openVersion(group)}
      />
    );
  }

  return (
    <Screen header={<Header title="Version history" subtitle={title} />}>
      <PagedList
        query={groupsQuery}
        renderItem={renderGroup}
        getSectionTitle={(group) => formatDay(group.createdAt)}
      />
      <Sheet {...groupSheet.props} title="Every version" isTall isScrollable={false}>
        <GroupVersions pageId={pageId} group={groupSheet.value} onOpen={openVersion} />
      </Sheet>
    </Screen>
  );
}
