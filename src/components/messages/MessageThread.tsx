import type { MessageTarget } from '@rondel/domain';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useThread } from '@/hooks/useMessages';
import type { ThreadItem } from '@/utils/buildThread';
import { QueryView } from '../common/QueryView';
import { RecordList } from '../common/RecordList';
import { MessageBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';

const FOLLOW_NEWEST = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

interface MessageThreadProps {
  target: MessageTarget;
  /** Scrolls with the messages. A thread without a header opens at its newest message. */
  header?: ReactElement;
  emptyState: ReactElement;
}

export function MessageThread({ target, header, emptyState }: MessageThreadProps): ReactNode {
  const { query, isReadOnly } = useThread(target);
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const isScrollPending = useRef(false);

  function revealSentMessage(): void {
    if (isScrollPending.current) {
      isScrollPending.current = false;
      listRef.current?.scrollToEnd();
    }
  }

  return (
    <QueryView query={query}>
      {({ projectId, items }) => (
        <>
          <RecordList
            ref={listRef}
            data={items}
            keyExtractor={item => item.message.id}
            renderItem={({ item }) => <MessageBubble item={item} />}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            contentContainerStyle={styles.content}
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={
              header || items.length === 0 ? { disabled: true } : FOLLOW_NEWEST
            }
            onContentSizeChange={revealSentMessage}
          />
          {!isReadOnly && (
            <MessageComposer
              key={`${target.targetId}:${target.fieldId}`}
              projectId={projectId}
              target={target}
              onSend={() => {
                isScrollPending.current = true;
              }}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ content: { padding: Spacing.lg, paddingBottom: Spacing.sm } });
