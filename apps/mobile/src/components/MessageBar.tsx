import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';

import { RADIUS } from '../theme/tokens';

interface Message {
  text: string;
  action?: { label: string; onPress: () => void };
}

const TAB_BAR_CLEARANCE = 60;
const NOTICE_DURATION_MS = 2500;
const ACTION_DURATION_MS = 7000;

const useMessageStore = create<{ id: number; message: Message | null }>(() => ({
  id: 0,
  message: null,
}));

/** Shows a brief message above the tabs, replacing the current one. */
export function showMessage(message: Message): void {
  useMessageStore.setState(({ id }) => ({ id: id + 1, message }));
}

export function dismissMessage(): void {
  useMessageStore.setState({ message: null });
}

export function MessageBar(): ReactElement | null {
  const { id, message } = useMessageStore();
  return (
    message && (
      <Snackbar
        key={id}
        visible
        duration={message.action ? ACTION_DURATION_MS : NOTICE_DURATION_MS}
        action={message.action}
        onDismiss={dismissMessage}
        wrapperStyle={styles.wrapper}
        style={styles.bar}
      >
        {message.text}
      </Snackbar>
    )
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_CLEARANCE },
  bar: { borderRadius: RADIUS.control },
});
