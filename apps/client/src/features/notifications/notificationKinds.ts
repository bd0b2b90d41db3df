import { ADMIN_ROLES, PARENT_ROLES, ROLES, STAFF_ROLES, type Role } from '@childcare/core/api/route.ts';
import type { NotificationKind } from '@childcare/core/notifications/notification.ts';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BookHeart from 'lucide-react-native/icons/book-heart';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Sun from 'lucide-react-native/icons/sun';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import type { Tone } from '../../ui/tokens';

interface KindDetails {
  /** The label of its switch. */
  label: string;
  icon: LucideIcon;
  tone: Tone;
  roles: readonly Role[];
}

export const KIND_DETAILS: Record<NotificationKind, KindDetails> = {
  message: { label: 'Messages', icon: MessageCircle, tone: 'green', roles: ROLES },
  document: { label: 'New stories and updates', icon: BookOpen, tone: 'violet', roles: PARENT_ROLES },
  daily_report: { label: 'Daily reports', icon: Sun, tone: 'amber', roles: PARENT_ROLES },
  comment: { label: 'Comments', icon: MessageSquareText, tone: 'blue', roles: ROLES },
  form: { label: 'New forms', icon: ClipboardList, tone: 'amber', roles: PARENT_ROLES },
  reminder: { label: 'Form reminders', icon: AlarmClock, tone: 'amber', roles: PARENT_ROLES },
  notice: { label: 'Notices', icon: Megaphone, tone: 'blue', roles: PARENT_ROLES },
  important_notice: { label: 'Important notices', icon: TriangleAlert, tone: 'rose', roles: PARENT_ROLES },
  portfolio: { label: 'Portfolio when leaving', icon: BookHeart, tone: 'green', roles: PARENT_ROLES },
  submitted: { label: 'Documents to review', icon: ClipboardCheck, tone: 'amber', roles: ADMIN_ROLES },
  home_post: { label: 'Posts from home', icon: HeartHandshake, tone: 'green', roles: STAFF_ROLES },
  returned: { label: 'Returned documents', icon: Undo, tone: 'rose', roles: STAFF_ROLES },
};
