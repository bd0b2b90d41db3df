import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CountBadge } from '../ui/Badge';
import type { Layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { createStyles, useTheme } from '../ui/theme';
import { FONTS, RADIUS } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import type { NavigationSection } from './sections';
import { useNavigator } from './useNavigator';

interface Props {
  section: NavigationSection;
  layout: Layout;
  isActive: boolean;
  count?: number;
}

export function SectionButton({ section, layout, isActive, count = 0 }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigator = useNavigator();
  const { icon: Icon, screenName } = section;
  const color = isActive ? 'primary' : 'textSecondary';
  const isSidebar = layout === 'computer';
  const label = isSidebar ? section.label : (section.shortLabel ?? section.label);
  const buttonProps = {
    role: 'tab',
    'aria-selected': isActive,
    'aria-label': count > 0 ? `${label}, ${count} new` : label,
    onPress: () => navigator.openSection(screenName),
  } as const;

  if (isSidebar) {
    return (
      <Touchable {...buttonProps} style={[styles.sidebarButton, isActive && styles.activeSidebarButton]}>
        <Icon size={20} color={colors[color]} />
        <Text variant={isActive ? 'strong' : 'body'} color={color} style={{ flex: 1 }}>
          {label}
        </Text>
        <CountBadge count={count} />
      </Touchable>
    );
  }
  return (
    <Touchable {...buttonProps} style={[styles.tabButton, layout === 'phone' && { flex: 1 }]}>
      <View>
        <Icon size={24} color={colors[color]} strokeWidth={isActive ? 2.2 : 1.9} />
        <View style={styles.tabCount}>
          <CountBadge count={count} />
        </View>
      </View>
      <Text
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={[styles.tabLabel, isActive && { fontFamily: FONTS.bold }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ tones }) => ({
  sidebarButton: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: RADIUS.field,
  },
  activeSidebarButton: { backgroundColor: tones.green.tint },
  tabButton: { minHeight: 52, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: RADIUS.field },
  tabCount: { position: 'absolute', top: -4, left: 15 },
  tabLabel: { fontSize: 11.5, lineHeight: 16 },
}));
