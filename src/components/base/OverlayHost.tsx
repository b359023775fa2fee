import { useEffect, useId, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayContext } from '@/feedback/overlayStore';
import { createStyles } from '@/styles';
import { useRequiredContext } from '@/utils/useRequiredContext';

import { ConfirmDialog } from './ConfirmDialog';
import { StatusCard } from './StatusCard';

/** Draws the status cards and the confirmation dialog. The app root and each modal mount one. */
export function OverlayHost() {
  const store = useRequiredContext(OverlayContext, 'AppProviders');
  const { messages, confirmation, hostIds } = useSyncExternalStore(store.subscribe, store.getState);
  const hostId = useId();
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  useEffect(() => store.registerHost(hostId), [hostId, store]);

  if (hostIds.at(-1) !== hostId) return null;
  return (
    <>
      <View style={[styles.messages, { marginTop: insets.top }]}>
        {messages.map((message) => (
          <StatusCard key={message.id} message={message} onDismiss={store.dismissMessage} />
        ))}
      </View>
      {confirmation && <ConfirmDialog options={confirmation} onAnswer={store.answerConfirmation} />}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  messages: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.md,
    right: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
}));
