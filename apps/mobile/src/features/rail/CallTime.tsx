import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ColorRole } from '../../theme/tokens';
import { formatClockTime } from '../../time/time';
import { getExpectedTime, type Call } from './calls';

interface Props {
  call: Call;
  variant: 'time' | 'title';
  isDimmed?: boolean;
}

/** The expected time, over the struck-out scheduled time if the train is late. */
export function CallTime({ call, variant, isDimmed }: Props): ReactElement {
  const isDelayed = call.status === 'delayed';
  const isCancelled = call.status === 'cancelled';
  const plainColor: ColorRole = isDimmed || isCancelled ? 'onSurfaceVariant' : 'onSurface';
  return (
    <View style={variant === 'title' && styles.alignedEnd}>
      <AppText
        variant={variant}
        color={isDelayed ? 'warning' : plainColor}
        style={isCancelled && styles.struck}
      >
        {formatClockTime(getExpectedTime(call))}
      </AppText>
      {isDelayed && (
        <AppText variant="caption" style={styles.struck}>
          {formatClockTime(call.scheduledTime)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  alignedEnd: { alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
});
