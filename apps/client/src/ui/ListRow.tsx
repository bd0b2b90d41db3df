import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { useTheme } from './theme';
import type { Tone } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  icon?: LucideIcon;
  tone?: Tone;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  /** Takes the place of a pressable row's chevron. */
  trailing?: ReactNode;
  onPress?(): void;
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount = 2,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column fills>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.textSecondary} />)}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

interface SwitchRowProps extends Pick<Props, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...props }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web colours the active thumb through a property of its own.
  const thumbColors = { thumbColor: colors.onPhoto, activeThumbColor: colors.onPhoto };
  const trackColor = { false: colors.inputBorder, true: colors.primary };
  return (
    <ListRow
      {...props}
      subtitleLineCount={4}
      trailing={
        <Switch
          aria-label={props.title}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={trackColor}
          {...thumbColors}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
});
