import type { Ward } from '@childcare/core/accounts/profile.ts';
import { getFullName, getShortName } from '@childcare/core/people/child.ts';
import type { ReactElement } from 'react';
import { Avatar } from '../../ui/Avatar';
import { Chip, ChipScroller } from '../../ui/Chip';
import { Row } from '../../ui/Stack';
import { createStyles } from '../../ui/theme';
import { MIN_TARGET_SIZE, RADIUS } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface Props {
  wards: Ward[];
  /** Undefined selects all of them. */
  childId: string | undefined;
  onChange(childId: string | undefined): void;
}

function getInitials(ward: Ward): string {
  return `${getShortName(ward).charAt(0)}${ward.lastName.charAt(0)}`;
}

/** Two avatars fit in the header, and tell the children apart unless their initials are the same. */
export function canFilterByAvatar(wards: Ward[]): boolean {
  return wards.length === 2 && new Set(wards.map(getInitials)).size === 2;
}

export function WardAvatarFilter({ wards, childId, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row gap={0} role="radiogroup" aria-label="Child">
      <Chip
        role="radio"
        label="All"
        isSelected={childId === undefined}
        onPress={() => onChange(undefined)}
        style={styles.allChip}
      />
      {wards.map((ward) => (
        <Touchable
          key={ward.id}
          role="radio"
          aria-label={getShortName(ward)}
          aria-checked={ward.id === childId}
          onPress={() => onChange(ward.id)}
          style={[styles.avatarTarget, ward.id === childId && styles.selectedAvatar]}
        >
          <Avatar name={getFullName(ward)} size={36} />
        </Touchable>
      ))}
    </Row>
  );
}

export function WardChipFilter({ wards, childId, onChange }: Props): ReactElement {
  return (
    <ChipScroller>
      <Chip role="radio" label="All" isSelected={childId === undefined} onPress={() => onChange(undefined)} />
      {wards.map((ward) => (
        <Chip
          key={ward.id}
          role="radio"
          label={getShortName(ward)}
          leading={<Avatar name={getFullName(ward)} size={26} />}
          isSelected={ward.id === childId}
          onPress={() => onChange(ward.id)}
        />
      ))}
    </ChipScroller>
  );
}

const useStyles = createStyles(({ colors }) => ({
  allChip: { marginRight: 4 },
  avatarTarget: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedAvatar: { borderColor: colors.text },
}));
