import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The button for the next step. */
  action?: ReactNode;
}

export function EmptyState({ icon, title, message, action }: Props): ReactElement {
  return (
    <Column gap={20} style={styles.container}>
      <Illustration icon={icon} />
      <Column gap={10} style={styles.text}>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </Column>
      {action}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 56 },
  text: { maxWidth: 330 },
});
