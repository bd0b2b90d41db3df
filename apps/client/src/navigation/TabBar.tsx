import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '../app/contexts';
import { IconButton } from '../ui/Button';
import { createStyles } from '../ui/theme';
import { SectionButton } from './SectionButton';
import { findAction, listSections } from './sections';
import { useNavigator } from './useNavigator';
import { useSectionCounts } from './useSectionCounts';

export function TabBar({ activeName }: { activeName: string | undefined }): ReactElement {
  const styles = useStyles();
  const { role } = useProfile();
  const navigator = useNavigator();
  const counts = useSectionCounts();
  const { bottom } = useSafeAreaInsets();
  const action = findAction(role, 'phone');
  const buttons = listSections(role, 'phone').map((section) => (
    <SectionButton
      key={section.screenName}
      section={section}
      layout="phone"
      isActive={section.screenName === activeName}
      count={counts[section.screenName]}
    />
  ));
  const middleIndex = Math.ceil(buttons.length / 2);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(bottom, 6) }]}>
      {buttons.slice(0, middleIndex)}
      {action && (
        <View style={styles.actionSlot}>
          <IconButton
            role="tab"
            variant="primary"
            icon={action.icon}
            label={action.label}
            onPress={() => navigator.openSection(action.screenName)}
            style={styles.action}
          />
        </View>
      )}
      {buttons.slice(middleIndex)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: 6,
    paddingHorizontal: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  actionSlot: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  action: { width: 56 },
}));
