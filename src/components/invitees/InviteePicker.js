import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { api } from '../../data/api';
import { FIELD_LIMITS } from '../../data/generated/fieldLimits';
import { pickRidePlan } from '../../data/rides/pickRidePlan';
import { useIsOffline } from '../../data/useIsOffline';
import { usePagedQuery } from '../../data/usePagedQuery';
import { useSearchText } from '../../data/useSearchText';
import { useToast } from '../../data/useToast';
import { sizes, spacing } from '../../theme/dimensions';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import { SearchField } from '../form/SearchField';
import { Notice } from '../Notice';
import { EmptyState } from '../states/EmptyState';
import { PagedList } from '../states/PagedList';
import { RowSkeleton } from '../states/RowSkeleton';
import { Text } from '../Text';
import { InviteeCard } from './InviteeCard';

/** A rider who declined already counts toward the ride's limit. */
function countNewInvitees(invitees) {
  return invitees.filter(invitee => !invitee.hasDeclined).length;
}

function NoCandidates({ query, isWaiting }) {
  const { t } = useTranslation('wizard');
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <EmptyState
        illustration="offline"
        title={t('common:offline')}
        message={t('invitees.offline')}
      />
    );
  }
  if (isWaiting) {
    return <RowSkeleton />;
  }
  if (query) {
    return <EmptyState illustration="search" title={t('common:noMatches', { query })} />;
  }
  return (
    <EmptyState
      illustration="friends"
      title={t('invitees.emptyTitle')}
      message={t('invitees.emptyMessage')}
    />
  );
}

/** Has the same height when empty, so that the first choice does not shift the list. */
function SelectedInvitees({ invitees, hasCandidates, onRemove }) {
  const { t } = useTranslation('wizard');

  if (invitees.length === 0) {
    return (
      <View style={styles.prompt}>
        {hasCandidates && <Text variant="secondary">{t('invitees.prompt')}</Text>}
      </View>
    );
  }
  return (
    <ChipRow>
      {invitees.map(invitee => (
        <Chip
          key={invitee.userId}
          isSelected
          icon={X}
          label={invitee.displayName}
          aria-label={t('invitees.remove', { name: invitee.displayName })}
          onPress={() => onRemove(invitee)}
        />
      ))}
    </ChipRow>
  );
}

/**
 * Chooses riders to invite: those of `previousRideId`, then friends, then suggestions, or by name.
 * It fills a screen that does not scroll.
 *
 * @param {object} props
 * @param {object} props.ride A published ride, or the fields of a planned one.
 * @param {{userId: string, displayName: string}[]} props.invitees
 */
export function InviteePicker({ ride, previousRideId, header, invitees, error, onChange }) {
  const { t } = useTranslation('wizard');
  const { showInfoToast } = useToast();
  const { searchText, setSearchText, query } = useSearchText();
  const candidates = usePagedQuery(
    api.endpoints.listInviteeCandidates,
    { ...pickRidePlan(ride), rideId: ride.id, previousRideId, query: query || undefined },
    { skip: !ride.routeId },
  );

  const maxCount = FIELD_LIMITS.createRide.inviteeIds.maxItems;
  const limit = candidates.firstPage?.remainingInvitationCount ?? maxCount;
  const previousRiders = candidates.items.filter(candidate => candidate.isPreviousRider);
  const isSelected = ({ userId }) => invitees.some(invitee => invitee.userId === userId);

  function addInvitees(riders) {
    const nextInvitees = [
      ...invitees,
      ...riders
        .filter(rider => !isSelected(rider))
        .map(({ userId, displayName, hasDeclined }) => ({ userId, displayName, hasDeclined })),
    ];
    const excessCount = Math.max(0, countNewInvitees(nextInvitees) - limit);
    if (excessCount > 0) {
      showInfoToast(t('invitees.limitReached', { limit: maxCount }));
    }
    onChange(nextInvitees.slice(0, nextInvitees.length - excessCount));
  }

  function toggleInvitee(rider) {
    if (isSelected(rider)) {
      onChange(invitees.filter(invitee => invitee.userId !== rider.userId));
    } else {
      addInvitees([rider]);
    }
  }

  function getSectionTitle({ isPreviousRider, isFriend }) {
    if (isPreviousRider) {
      return t('invitees.previous');
    }
    if (isFriend) {
      return t('invitees.friends');
    }
    return t(query ? 'invitees.others' : 'invitees.suggested');
  }

  const listHeader = (
    <>
      {header}
      {Boolean(error) && <Notice tone="danger" message={error} />}
      <SearchField
        value={searchText}
        placeholder={t('invitees.search')}
        hint={t('invitees.selected', { selectedCount: countNewInvitees(invitees), limit })}
        maxLength={FIELD_LIMITS.listInviteeCandidates.query.maxLength}
        onChangeText={setSearchText}
      />
      <SelectedInvitees
        invitees={invitees}
        hasCandidates={candidates.items.length > 0}
        onRemove={toggleInvitee}
      />
      {previousRiders.length > 0 && !query && (
        <Button
          label={t('invitees.addPrevious')}
          icon={Users}
          variant="secondary"
          size="small"
          isDisabled={previousRiders.every(isSelected)}
          onPress={() => addInvitees(previousRiders)}
        />
      )}
    </>
  );
  return (
    <PagedList
      query={candidates}
      header={listHeader}
      skeleton={<RowSkeleton />}
      empty={<NoCandidates query={query} isWaiting={!ride.routeId} />}
      keyExtractor={candidate => candidate.userId}
      getSectionTitle={getSectionTitle}
      renderItem={({ item }) => (
        <InviteeCard
          candidate={item}
          isSelected={isSelected(item)}
          onPress={() => toggleInvitee(item)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  prompt: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
