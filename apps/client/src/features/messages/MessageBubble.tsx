import { getCalendarDate } from '@childcare/core/dates/calendarDate.ts';
import { formatRelativeDate, formatTime } from '@childcare/core/dates/formatDate.ts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import type { Today } from '../reading/useToday';
import type { MessageRow } from './messageRows';

const TYPING_DOT_OPACITIES = [1, 0.65, 0.35];

interface Props {
  row: MessageRow;
  isOwn: boolean;
  senderName: string;
  today: Today;
}

export function MessageBubble({ row, isOwn, senderName, today }: Props): ReactElement {
  const styles = useStyles();
  const day = formatRelativeDate(getCalendarDate(new Date(row.sentAt), today.timeZone), today.date, 'long');
  const time = formatTime(row.sentAt, today.timeZone);
  return (
    <>
      {row.hasTimeHeading && (
        <Text variant="caption" color="textSecondary" isCentered style={styles.timeHeading}>
          {day} {time}
        </Text>
      )}
      <View
        accessible
        aria-label={`${senderName}, ${time}: ${row.text}`}
        style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble]}
      >
        <Text selectable color={isOwn ? 'onPrimary' : 'text'} style={styles.text}>
          {row.text}
        </Text>
      </View>
    </>
  );
}

export function TypingBubble({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="status"
      aria-label={`${name} is typing`}
      style={[styles.bubble, styles.otherBubble, styles.typingBubble]}
    >
      {TYPING_DOT_OPACITIES.map((opacity) => (
        <View key={opacity} style={[styles.typingDot, { opacity }]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  timeHeading: { paddingTop: 14, paddingBottom: 6 },
  bubble: { maxWidth: '80%', marginTop: 6, paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.card },
  ownBubble: { alignSelf: 'flex-end', borderBottomRightRadius: 6, backgroundColor: colors.primary },
  otherBubble: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  text: { fontSize: 16 },
  typingBubble: { flexDirection: 'row', gap: 5, paddingHorizontal: 16, paddingVertical: 16 },
  typingDot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.textSecondary },
}));
