import { StyleSheet } from 'react-native';
import { useExtendSession } from '../../api/sessions';
import { formatTime } from '../../utils/dates';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Stack from '../ui/Stack';
import Countdown from './Countdown';

const EXTENSION_MINUTES = 30;

export default function LiveClock({ session, onEnd }) {
  const extendSession = useExtendSession(session.id);
  return (
    <>
      <Countdown session={session} />
      <Stack isRow gap="xs" style={styles.footer}>
        <AppText variant="caption" isTabular>
          {formatTime(session.startAt)}
        </AppText>
        {session.permission === 'owner' ? (
          <>
            <Button
              variant="link"
              label={`+ ${EXTENSION_MINUTES} min`}
              accessibilityLabel={`Extend by ${EXTENSION_MINUTES} minutes`}
              requiresConnection
              isDisabled={extendSession.isPending}
              onPress={() => extendSession.mutate({ minutes: EXTENSION_MINUTES })}
            />
            <Button
              variant="link"
              label="End"
              accessibilityLabel="End session"
              requiresConnection
              onPress={onEnd}
            />
          </>
        ) : null}
        <AppText variant="caption" isTabular>
          {formatTime(session.endAt)}
        </AppText>
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { minHeight: 44, justifyContent: 'space-between', marginTop: -6, marginBottom: -12 },
});
