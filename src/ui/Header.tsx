import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import type { IconName } from './icons';
import { Text } from './Text';
import { createStyles } from './theme';
import { spacing } from './tokens';
import { Touchable } from './Touchable';

export type HeaderAction = { icon: IconName; label: string; onPress: () => void; disabled?: boolean };

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** A stack header has a back arrow; a tab header has a larger title. */
  kind?: 'stack' | 'tab';
  actions?: HeaderAction[];
  onBack?: () => void;
  onTitlePress?: () => void;
};

/** Pops the current screen, or opens the Inbox when a deep link left no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Header({ title, subtitle, kind = 'stack', actions, onBack = goBack, onTitlePress }: HeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTab = kind === 'tab';
  const titles = (
    <>
      <Text
        role="heading"
        variant={isTab ? 'largeTitle' : 'heading'}
        color="onPrimary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text color="onPrimaryVariant" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
      {!isTab && <IconButton icon="back" label={t('back')} color="onPrimary" onPress={onBack} />}
      <View style={[styles.titles, isTab && styles.tabTitles]}>
        {onTitlePress ? <Touchable onPress={onTitlePress}>{titles}</Touchable> : titles}
      </View>
      {actions?.map((action) => (
        <IconButton key={action.label} color="onPrimary" {...action} />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.md,
    backgroundColor: colors.primary,
  },
  titles: { flex: 1, minHeight: 46, justifyContent: 'center', paddingLeft: spacing.xs },
  tabTitles: { minHeight: 54, paddingLeft: spacing.md },
}));
