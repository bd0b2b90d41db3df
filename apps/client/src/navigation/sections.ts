import { ROLES, STAFF_ROLES, type Role } from '@childcare/core/api/route.ts';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import BookHeart from 'lucide-react-native/icons/book-heart';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Library from 'lucide-react-native/icons/library';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import type { Layout } from '../ui/layout';
import type { Tone } from '../ui/tokens';
import type { ScreenName } from './screenParams';

/** A destination in the tab bar, the rail or the sidebar. "More" lists the ones that the current layout omits. */
export interface NavigationSection {
  screenName: ScreenName;
  label: string;
  /** For the tab bar and the rail. */
  shortLabel?: string;
  icon: LucideIcon;
  tone?: Tone;
  roles: readonly Role[];
  layouts: readonly Layout[];
}

/** The prominent button of the navigation: Capture on phones and tablets, New document on computers. */
export type NavigationAction = Pick<NavigationSection, 'screenName' | 'label' | 'icon' | 'roles' | 'layouts'>;

const ALL_LAYOUTS = ['phone', 'tablet', 'computer'] as const;

const SECTIONS: NavigationSection[] = [
  { screenName: 'Home', label: 'Home', icon: House, roles: STAFF_ROLES, layouts: ALL_LAYOUTS },
  { screenName: 'Timeline', label: 'Home', icon: House, roles: ['parent'], layouts: ALL_LAYOUTS },
  { screenName: 'Journal', label: 'Journal', icon: BookHeart, roles: ['parent'], layouts: ALL_LAYOUTS },
  { screenName: 'Forms', label: 'Forms', icon: ClipboardList, roles: ['parent'], layouts: ALL_LAYOUTS },
  {
    screenName: 'Documentation',
    label: 'Documentation',
    shortLabel: 'Documents',
    icon: Library,
    roles: STAFF_ROLES,
    layouts: ALL_LAYOUTS,
  },
  { screenName: 'Program', label: 'Program', icon: CalendarDays, roles: STAFF_ROLES, layouts: ['computer'] },
  {
    screenName: 'Attendance',
    label: 'Attendance',
    icon: UserCheck,
    tone: 'blue',
    roles: STAFF_ROLES,
    layouts: ['tablet', 'computer'],
  },
  {
    screenName: 'CareLog',
    label: 'Care log',
    icon: Apple,
    tone: 'amber',
    roles: STAFF_ROLES,
    layouts: ['tablet', 'computer'],
  },
  { screenName: 'Messages', label: 'Messages', icon: MessageCircle, roles: ROLES, layouts: ALL_LAYOUTS },
  { screenName: 'Forms', label: 'Forms', icon: ClipboardList, tone: 'blue', roles: STAFF_ROLES, layouts: ['computer'] },
  {
    screenName: 'Notices',
    label: 'Notices',
    icon: Megaphone,
    tone: 'amber',
    roles: STAFF_ROLES,
    layouts: ['computer'],
  },
  { screenName: 'Notices', label: 'Notices', icon: Megaphone, roles: ['parent'], layouts: ['tablet', 'computer'] },
  { screenName: 'People', label: 'People', icon: Users, tone: 'violet', roles: STAFF_ROLES, layouts: ['computer'] },
  {
    screenName: 'Reports',
    label: 'Reports',
    icon: ChartColumn,
    tone: 'rose',
    roles: STAFF_ROLES,
    layouts: ['computer'],
  },
  {
    screenName: 'Settings',
    label: 'Settings',
    icon: Settings,
    tone: 'neutral',
    roles: STAFF_ROLES,
    layouts: ['computer'],
  },
  { screenName: 'Settings', label: 'Settings', icon: Settings, roles: ['parent'], layouts: ALL_LAYOUTS },
  { screenName: 'More', label: 'More', icon: LayoutGrid, roles: STAFF_ROLES, layouts: ['phone', 'tablet'] },
];

const ACTIONS: NavigationAction[] = [
  { screenName: 'Capture', label: 'Capture', icon: Camera, roles: STAFF_ROLES, layouts: ['phone', 'tablet'] },
  { screenName: 'Editor', label: 'New document', icon: Plus, roles: STAFF_ROLES, layouts: ['computer'] },
];

export function listSections(role: Role, layout: Layout): NavigationSection[] {
  return SECTIONS.filter((section) => section.roles.includes(role) && section.layouts.includes(layout));
}

export function listOmittedSections(role: Role, layout: Layout): NavigationSection[] {
  return SECTIONS.filter(
    (section) => section.roles.includes(role) && !section.layouts.includes(layout) && section.screenName !== 'More',
  );
}

export function findAction(role: Role, layout: Layout): NavigationAction | undefined {
  return ACTIONS.find((action) => action.roles.includes(role) && action.layouts.includes(layout));
}

/** The phone's tabs form the tab navigator on every layout; all other screens are pushed on the stack. */
export function listTabNames(role: Role): ScreenName[] {
  return listSections(role, 'phone').map((section) => section.screenName);
}
