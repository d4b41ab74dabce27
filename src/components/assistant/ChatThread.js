import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useAssistantStatus } from '../../api/assistant';
import { AREA_TINTS, SPACING } from '../../constants/theme';
import { useAssistantAvailability } from '../../hooks/useAssistantAvailability';
import { formatCount } from '../../utils/text';
import NextStepCard from '../projects/NextStepCard';
import EmptyState from '../ui/EmptyState';
import LoadMoreButton from '../ui/LoadMoreButton';
import QueryView from '../ui/QueryView';
import RefreshFailure from '../ui/RefreshFailure';
import ScrollContent from '../ui/ScrollContent';
import Skeleton from '../ui/Skeleton';
import ChatMessage from './ChatMessage';

function Introduction({ subject, action }) {
  const { data: status } = useAssistantStatus();
  const budget = status ? `up to ${formatCount(status.contextLength, 'character')} of ` : '';
  return (
    <EmptyState
      isCompact
      icon={Sparkles}
      tint={AREA_TINTS.assistant}
      title="A second pair of ears"
      message={`Each answer draws on ${budget}${subject}. It never trains on your work.`}
      action={action}
    />
  );
}

/**
 * A thread's messages, newest at the bottom. It fills a Screen or a Sheet.
 *
 * @param {object} props.chat From useAssistantChat.
 * @param {string} props.subject What the thread is about, such as "this page".
 * @param {object} [props.emptyAction] The props of the button in an empty thread.
 * @param {object} [props.nextStep] Shown below the messages until the user sends one.
 */
export default function ChatThread({ chat, subject, nextStep, emptyAction, onOpenPage }) {
  const { query, messages, isRunning } = chat;
  const availability = useAssistantAvailability();
  const isAvailable = availability === 'available';
  const listRef = useRef(null);
  const stepCard =
    nextStep && !chat.hasSentRequest ? <NextStepCard step={nextStep} hasStageBar /> : null;

  useEffect(() => {
    if (isRunning) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [isRunning]);

  if (messages.length === 0) {
    const renderIntroduction = () =>
      isAvailable || !stepCard ? (
        <Introduction subject={subject} action={isAvailable && emptyAction} />
      ) : null;
    return (
      <ScrollContent contentStyle={styles.placeholder}>
        {query.isEnabled && availability !== 'offline' ? (
          <QueryView
            query={query}
            isCompact
            skeleton={<Skeleton cardHeights={[48, 140]} rowCount={0} />}
          >
            {renderIntroduction}
          </QueryView>
        ) : (
          renderIntroduction()
        )}
        {stepCard}
      </ScrollContent>
    );
  }
  return (
    <>
      <RefreshFailure query={query} style={styles.failure} />
      <FlatList
        ref={listRef}
        inverted
        // Android clips by default, which stops text in the list from being selectable.
        removeClippedSubviews={false}
        data={messages}
        keyExtractor={(message) => message.id ?? 'unsent'}
        renderItem={({ item }) => (
          <ChatMessage message={item} onRetry={chat.retryRequest} onOpenPage={onOpenPage} />
        )}
        ListHeaderComponent={stepCard}
        ListFooterComponent={<LoadMoreButton query={query} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingBottom: 0 },
  failure: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
  // The list is inverted, so flex-end puts a short thread at the top.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.gutter },
});
