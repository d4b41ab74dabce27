import { useLinkTo } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { useMarkNotificationsRead, useNotifications } from '../../api/notifications';
import Avatar from '../../components/ui/Avatar';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import Header from '../../components/ui/Header';
import IconCircle from '../../components/ui/IconCircle';
import PagedList from '../../components/ui/PagedList';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import { COLORS, RADII } from '../../constants/theme';
import { formatDay, formatTime } from '../../utils/dates';

export default function NotificationsScreen() {
  const notificationsQuery = useNotifications();
  const markRead = useMarkNotificationsRead();
  const openPath = useLinkTo();
  const hasUnread = notificationsQuery.data?.some((notification) => !notification.isRead);

  function openNotification({ id, isRead, linkPath }) {
    if (!isRead) {
      markRead([id]);
    }
    openPath(linkPath);
  }

  return (
    <Screen
      header={
        <Header title="Notifications">
          {hasUnread ? (
            <Button
              variant="link"
              label="Mark all read"
              requiresConnection
              onPress={() => markRead()}
            />
          ) : null}
        </Header>
      }
    >
      <PagedList
        query={notificationsQuery}
        getSectionTitle={(notification) => formatDay(notification.createdAt)}
        renderItem={(notification) => (
          <Row
            leading={
              notification.actor ? (
                <Avatar user={notification.actor} />
              ) : (
                <IconCircle icon={Bell} size={40} />
              )
            }
            title={notification.text}
            titleLineCount={5}
            subtitle={formatTime(notification.createdAt)}
            trailing={
              notification.isRead ? null : (
                <View role="img" aria-label="New" style={styles.unreadDot} />
              )
            }
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title="All quiet"
            message="Shares, comments, invitations and sales show up here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  unreadDot: { width: 10, height: 10, borderRadius: RADII.pill, backgroundColor: COLORS.accent },
});
