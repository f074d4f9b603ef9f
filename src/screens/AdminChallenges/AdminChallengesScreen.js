import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { StackScreen } from '../../components/screen/StackScreen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { api } from '../../data/api';
import { CHALLENGE_KINDS, useCurrentMonth } from '../../data/useChallenges';
import { usePagedQuery } from '../../data/usePagedQuery';
import { addMonths } from '../../i18n/addMonths';
import { useFormatters } from '../../i18n/useFormatters';
import { AdminChallengeCard } from './AdminChallengeCard';
import { CopyMonthSheet } from './CopyMonthSheet';
import { MonthSwitcher } from './MonthSwitcher';

export function AdminChallengesScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('challenges');
  const { formatMonth } = useFormatters();
  const currentMonth = useCurrentMonth();
  const month = params?.month ?? currentMonth;
  const query = usePagedQuery(api.endpoints.listAdminChallenges, { month });
  const [isCopying, setIsCopying] = useState(false);

  const canPlan = month >= currentMonth;
  const items = CHALLENGE_KINDS.flatMap(kind => query.items.filter(item => item.kind === kind));
  const newAction = {
    label: t('admin.new'),
    icon: Plus,
    onPress: () =>
      navigation.navigate('AdminChallengeForm', { month: canPlan ? month : currentMonth }),
  };
  const copyAction = {
    label: t('copy.action', { month: formatMonth(addMonths(month, -1)) }),
    icon: Copy,
    onPress: () => setIsCopying(true),
  };

  return (
    <StackScreen
      title={t('admin.title')}
      actions={<IconButton {...newAction} variant="inverse" />}
      toolbar={
        <MonthSwitcher month={month} onChange={value => navigation.setParams({ month: value })} />
      }
      isScrollable={false}
    >
      <PagedList
        key={month}
        query={{ ...query, items }}
        header={
          canPlan && items.length > 0 && <Button {...copyAction} variant="secondary" size="small" />
        }
        getSectionTitle={challenge => t(`kinds.${challenge.kind}.tab`)}
        renderItem={({ item }) => <AdminChallengeCard challenge={item} />}
        skeleton={<RowSkeleton isSeparated />}
        empty={
          <EmptyState
            illustration="calendar"
            title={t('admin.emptyTitle')}
            message={t(canPlan ? 'admin.emptyMessage' : 'admin.pastMessage')}
            {...(canPlan && { action: newAction, secondaryAction: copyAction })}
          />
        }
      />
      {isCopying && (
        <CopyMonthSheet
          title={copyAction.label}
          month={month}
          onClose={() => setIsCopying(false)}
        />
      )}
    </StackScreen>
  );
}
