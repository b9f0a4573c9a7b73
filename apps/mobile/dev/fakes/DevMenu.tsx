import { useQueryClient } from '@tanstack/react-query';
import Wrench from 'lucide-react-native/icons/wrench';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../src/components/Icon';
import { showMessage } from '../../src/components/MessageBar';
import { Sheet } from '../../src/components/Sheet';
import { Touchable } from '../../src/components/Touchable';
import { useServices } from '../../src/services/services';
import { useAppTheme } from '../../src/theme/theme';
import { RADIUS } from '../../src/theme/tokens';
import { formatIsoDate, formatIsoTime } from '../../src/time/time';
import { DevChoice } from './DevChoice';
import { FAULTS, requestControls, type ServerControls } from './devServer';

const PRESET_TIMES = ['00:30', '05:00', '08:00', '12:00', '18:00', '23:30'];

/** Adopts the dev server's clock before the app renders, and adds a handle that opens the menu. */
export function DevMenu({
  children,
  sections,
}: PropsWithChildren<{ sections?: ReactNode }>): ReactElement | null {
  const { apiUrl, clock, DatePicker } = useServices();
  const { colors } = useAppTheme();
  const queryClient = useQueryClient();
  const [controls, setControls] = useState<ServerControls | 'unreachable'>();
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    requestControls(apiUrl).then(setControls, () => setControls('unreachable'));
  }, [apiUrl]);
  if (!controls) return null;

  const changeControls = (change: Partial<ServerControls>): void => {
    requestControls(apiUrl, change)
      .then(setControls)
      .then(() => queryClient.invalidateQueries())
      .catch((error: unknown) => showMessage({ text: String(error) }));
  };
  return (
    <>
      {children}
      <Touchable
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={[styles.handle, { backgroundColor: colors.onSurfaceVariant }]}
      >
        <Icon icon={Wrench} size={12} color="surface" />
      </Touchable>
      {isOpen && (
        <Sheet title="Dev menu" onClose={() => setIsOpen(false)}>
          <DevChoice
            title="Clock"
            values={PRESET_TIMES}
            onSelect={(time) =>
              changeControls({ now: `${formatIsoDate(clock.getNow())}T${time}:00+08:00` })
            }
          />
          <DatePicker
            mode="datetime"
            valueMs={clock.getNow()}
            minimumMs={0}
            onChange={(valueMs) => changeControls({ now: formatIsoTime(valueMs) })}
          />
          <DevChoice
            title="Fake TDX"
            values={FAULTS}
            selected={controls === 'unreachable' ? undefined : controls.fault}
            onSelect={(fault) => changeControls({ fault })}
          />
          {sections}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    right: 0,
    top: '45%',
    width: 16,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.badge,
    borderBottomLeftRadius: RADIUS.badge,
  },
});
