import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useProfile } from '../app/contexts';
import { AccountButton } from '../features/settings/AccountButton';
import { getServiceName } from '../features/rooms/serviceDetails';
import { Button, IconButton } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { NAVIGATION_WIDTHS } from '../ui/layout';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { SectionButton } from './SectionButton';
import { findAction, listSections } from './sections';
import { useNavigator } from './useNavigator';
import { useSectionCounts } from './useSectionCounts';

/** The icon rail on tablets and the labelled sidebar on computers. */
export function SideNavigation({
  layout,
  activeName,
}: {
  layout: 'tablet' | 'computer';
  activeName: string | undefined;
}): ReactElement {
  const styles = useStyles();
  const profile = useProfile();
  const navigator = useNavigator();
  const counts = useSectionCounts();
  const insets = useSafeAreaInsets();
  const isSidebar = layout === 'computer';
  const action = findAction(profile.role, layout);
  const actionProps = action && {
    icon: action.icon,
    label: action.label,
    onPress: () => navigator.openSection(action.screenName),
  };

  return (
    <View
      role="navigation"
      style={[
        styles.panel,
        { width: NAVIGATION_WIDTHS[layout], paddingTop: insets.top + 20, paddingBottom: insets.bottom + 12 },
      ]}
    >
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, isSidebar && styles.sidebarContent]}
      >
        {isSidebar && (
          <Row gap={10} style={{ paddingHorizontal: 6 }}>
            <IconTile icon={Sprout} size={40} />
            <Text variant="strong" numberOfLines={2} style={{ flex: 1, lineHeight: 20 }}>
              {getServiceName(profile)}
            </Text>
          </Row>
        )}
        {actionProps &&
          (isSidebar ? (
            <Button isCompact {...actionProps} />
          ) : (
            <IconButton variant="primary" style={styles.railAction} {...actionProps} />
          ))}
        <Column role="tablist" gap={isSidebar ? 2 : 12} style={{ flexGrow: 1 }}>
          {listSections(profile.role, layout).map((section) => (
            <SectionButton
              key={section.screenName}
              section={section}
              layout={layout}
              isActive={section.screenName === activeName}
              count={counts[section.screenName]}
            />
          ))}
        </Column>
        <AccountButton layout={layout} />
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: { borderRightWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: 16, paddingHorizontal: 4 },
  sidebarContent: { paddingHorizontal: 14 },
  railAction: { alignSelf: 'center', width: 56, height: 52 },
}));
