import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import type { ScreenTarget } from '../../navigation/screenParams';
import { useNavigator } from '../../navigation/useNavigator';
import { IconTile } from '../../ui/IconTile';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { FONTS, type Tone } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const ACTIONS: { label: string; icon: LucideIcon; tone: Tone; target: ScreenTarget }[] = [
  { label: 'Capture', icon: Camera, tone: 'green', target: ['Capture'] },
  { label: 'New document', icon: PenLine, tone: 'violet', target: ['Editor'] },
  { label: 'Attendance', icon: UserCheck, tone: 'blue', target: ['Attendance'] },
  { label: 'Care log', icon: Apple, tone: 'amber', target: ['CareLog'] },
];

export function QuickActions(): ReactElement {
  const navigator = useNavigator();
  return (
    <Row gap={4} wraps style={{ alignItems: 'flex-start' }}>
      {ACTIONS.map(({ label, icon, tone, target }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={() => navigator.open(...target)}
          style={{ flexGrow: 1, alignItems: 'center', gap: 6 }}
        >
          <IconTile icon={icon} tone={tone} size={58} />
          <Text variant="caption" isCentered style={{ fontFamily: FONTS.semiBold }}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}
