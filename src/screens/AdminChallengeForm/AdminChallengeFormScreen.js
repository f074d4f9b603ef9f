import { useTranslation } from 'react-i18next';
import { StackScreen } from '../../components/screen/StackScreen';
import { QueryContent } from '../../components/states/QueryContent';
import { RowSkeleton } from '../../components/states/RowSkeleton';
import { useGetAdminChallengeQuery } from '../../data/api';
import { NEW_CHALLENGE } from './challengeForm';
import { ChallengeEditor } from './ChallengeEditor';

/** Edits the challenge `challengeId`, or else creates one in `month`. */
export function AdminChallengeFormScreen({ route: { params } }) {
  const { t } = useTranslation('challenges');
  const { challengeId, month } = params;
  const query = useGetAdminChallengeQuery({ id: challengeId }, { skip: !challengeId });

  const challenge = challengeId ? query.currentData : { ...NEW_CHALLENGE, month };

  if (challenge) {
    return <ChallengeEditor challenge={challenge} />;
  }
  return (
    <StackScreen title={t('admin.edit')}>
      <QueryContent query={query} skeleton={<RowSkeleton />} />
    </StackScreen>
  );
}
