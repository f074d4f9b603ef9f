import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bike from 'lucide-react-native/icons/bike';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Mail from 'lucide-react-native/icons/mail';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';

export const CATEGORY_ICONS = {
  rideMatches: Bike,
  rideMatchMail: Mail,
  rideInvitations: MailOpen,
  rideUpdates: CalendarClock,
  rideParticipants: Users,
  rideReminders: AlarmClock,
  seatAlerts: BellRing,
  chat: MessageCircle,
  friends: UserPlus,
  challenges: Trophy,
  battles: Swords,
  moderation: Shield,
};
