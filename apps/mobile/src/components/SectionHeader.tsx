import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../theme/tokens';
import { AppText } from './AppText';
import { DashedLeader } from './DashedLeader';
import { Row } from './Row';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, action, style }: Props): ReactElement {
  return (
    <Row style={[styles.header, style]}>
      <AppText role="heading" variant="label" color="onSurfaceVariant">
        {title}
      </AppText>
      <DashedLeader />
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color="primary">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: 2, paddingTop: SPACING.xs },
  // The negative margin keeps a full touch target from making the heading taller.
  action: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    marginVertical: -13,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
