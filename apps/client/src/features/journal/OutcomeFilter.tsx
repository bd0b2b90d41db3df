import { JOURNAL_OUTCOME_CODES, type JournalOutcomeCode } from '@childcare/core/journal/journal.ts';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Smile from 'lucide-react-native/icons/smile';
import Speech from 'lucide-react-native/icons/speech';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { ChipGroup } from '../../ui/Chip';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { MIN_TARGET_SIZE, RADIUS, type Tone } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export const OUTCOME_DETAILS: Record<JournalOutcomeCode, { label: string; icon: LucideIcon; tone: Tone }> = {
  'EYLF-1': { label: 'Identity', icon: Smile, tone: 'rose' },
  'EYLF-2': { label: 'Community', icon: Users, tone: 'green' },
  'EYLF-3': { label: 'Wellbeing', icon: Sun, tone: 'amber' },
  'EYLF-4': { label: 'Learning', icon: Lightbulb, tone: 'violet' },
  'EYLF-5': { label: 'Communication', icon: Speech, tone: 'blue' },
};

interface Props {
  childName: string;
  outcomeCode: JournalOutcomeCode | undefined;
  onChange(outcomeCode: JournalOutcomeCode | undefined): void;
}

/** Has no counts, because they would read as scores. */
export function OutcomeFilter({ childName, outcomeCode, onChange }: Props): ReactElement {
  const { tones } = useTheme();

  function renderChip(code: JournalOutcomeCode): ReactElement {
    const { label, icon, tone } = OUTCOME_DETAILS[code];
    const { foreground, tint } = tones[tone];
    const isSelected = code === outcomeCode;
    const Icon = isSelected ? Check : icon;
    const color = isSelected ? tint : foreground;
    return (
      <Touchable
        key={code}
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? undefined : code)}
        style={styles.target}
      >
        <Row gap={6} style={[styles.pill, { backgroundColor: isSelected ? foreground : tint }]}>
          <Icon size={16} color={color} />
          <Text variant="label" style={{ color }}>
            {label}
          </Text>
        </Row>
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <Text variant="heading" role="heading" aria-level={2}>
        Explore {childName}’s learning
      </Text>
      <Text variant="caption" color="textSecondary" style={styles.caption}>
        Stories grouped by the five EYLF outcomes
      </Text>
      <ChipGroup>{JOURNAL_OUTCOME_CODES.map(renderChip)}</ChipGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  caption: { paddingBottom: 6 },
  target: { minHeight: MIN_TARGET_SIZE, paddingVertical: 4, justifyContent: 'center', borderRadius: RADIUS.pill },
  pill: { minHeight: 36, paddingHorizontal: 12, borderRadius: RADIUS.pill },
});
