import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColumnContext } from '../navigation/columns';
import { SPACING } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon={ChevronLeft} label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

interface Props {
  title: string;
  subtitle?: string;
  /** Icon buttons at the trailing edge. */
  children?: ReactNode;
  /** A tab's first screen has a large title and no Back button. */
  isRoot?: boolean;
}

export function ScreenHeader({ title, subtitle, children, isRoot }: Props): ReactElement {
  const isBesideParent = use(ColumnContext)?.isBesideParent;
  const hasBackButton = !isRoot && !isBesideParent;
  return (
    <View style={[styles.header, !hasBackButton && styles.indented]}>
      {hasBackButton && <BackButton />}
      <View style={styles.titles}>
        <AppText role="heading" variant={isRoot ? 'screenTitle' : 'header'}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.sm,
  },
  indented: { paddingLeft: SPACING.md },
  titles: { flex: 1, marginLeft: SPACING.xs },
});
