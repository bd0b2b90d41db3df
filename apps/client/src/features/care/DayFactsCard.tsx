import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/IconTile';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import type { DayFact } from './dayFacts';

const MAX_FACTS_PER_ROW = 3;

interface Props {
  facts: DayFact[];
  style?: StyleProp<ViewStyle>;
  onOpenReport?(): void;
}

export function DayFactsCard({ facts, style, onOpenReport }: Props): ReactElement | null {
  if (facts.length === 0) {
    return null;
  }
  const factStyle = [styles.fact, facts.length > MAX_FACTS_PER_ROW && styles.halfWidthFact];
  return (
    <Card isPadded={false} style={[styles.card, style]}>
      {facts.map(({ icon, tone, label, value }) => {
        const props = { 'aria-label': `${label} ${value}`, style: factStyle };
        const content = (
          <>
            <IconTile icon={icon} tone={tone} size={34} />
            <Column style={styles.text}>
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {label}
              </Text>
              <Text variant="strong">{value}</Text>
            </Column>
          </>
        );
        return onOpenReport ? (
          <Touchable key={label} {...props} accessibilityHint="Opens the daily report" onPress={onOpenReport}>
            {content}
          </Touchable>
        ) : (
          <View key={label} {...props} accessible role="group">
            {content}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, paddingHorizontal: 12, paddingVertical: 6 },
  fact: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 7, minHeight: 50 },
  halfWidthFact: { flexBasis: '40%' },
  text: { flexShrink: 1 },
});
