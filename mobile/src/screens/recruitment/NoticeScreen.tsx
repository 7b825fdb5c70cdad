import { useNavigation } from '@react-navigation/native';
import type { NoticeDetail } from '@ripieno/core/contracts/notices';
import { findNoticeRefusal, NOTICE_REFUSALS } from '@ripieno/core/rules/notices';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card, ListCard } from '../../components/Card';
import { DateTile } from '../../components/DateTile';
import { ResourceGate } from '../../components/frames/DetailFrame';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { LinkedText } from '../../components/LinkedText';
import { ListRow } from '../../components/ListRow';
import { RoundButton } from '../../components/RoundButton';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { shareLink } from '../../navigation/shareLink';
import { useIsManager } from '../../services/groups';
import { updateNotice, useNotice } from '../../services/notices';
import { GroupLogo } from '../browse/GroupLogo';
import { GROUP_TYPE_LABELS } from '../groups/labels';
import { describeEventTime, EVENT_TYPE_LABELS } from '../schedule/labels';
import { ApplyButton } from './ApplyButton';
import { NoticeBadges } from './NoticeBadges';

function NoticeAction({
  notice,
  isManager,
}: {
  notice: NoticeDetail;
  isManager: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const now = useNow();
  const refusal = findNoticeRefusal(notice, now);
  if (!isManager) {
    return refusal ? (
      <Banner tone="neutral" icon="lock-closed-outline" message={NOTICE_REFUSALS[refusal]} />
    ) : (
      <ApplyButton groupId={notice.groupId} noticeId={notice.id} />
    );
  }
  if (!refusal)
    return (
      <Button
        variant="secondary"
        label="Close notice"
        onPress={() => updateNotice(notice.id, { status: 'closed' })}
      />
    );
  if (findNoticeRefusal({ ...notice, status: 'open' }, now)) {
    return (
      <Button
        label="Set a new deadline"
        onPress={() => navigation.navigate('ChangeNotice', { noticeId: notice.id })}
      />
    );
  }
  return (
    <Button label="Reopen notice" onPress={() => updateNotice(notice.id, { status: 'open' })} />
  );
}

function NoticeDates({ notice: { dates, group } }: { notice: NoticeDetail }): ReactNode {
  if (dates.length === 0) return null;
  return (
    <>
      <SectionHeading title="Rehearsals and concert" note={formatCount(dates.length, 'date')} />
      <ListCard>
        {dates.map((date, index) => (
          <ListRow
            key={index}
            leading={
              <DateTile
                date={date.startsAt}
                caption="month"
                tone={date.type === 'performance' ? 'warning' : 'accent'}
              />
            }
            title={EVENT_TYPE_LABELS[date.type]}
            subtitle={describeEventTime(date, group.timeZone)}
          />
        ))}
      </ListCard>
    </>
  );
}

function NoticeOverview({ notice }: { notice: NoticeDetail }): ReactNode {
  const navigation = useNavigation();
  const { id: noticeId, groupId, group } = notice;
  const isManager = useIsManager(groupId);
  const title = notice.kind === 'guest' ? 'Guests wanted' : 'Members wanted';
  return (
    <ScrollFrame
      header={
        <TitleBar title={title}>
          {isManager && (
            <RoundButton
              icon="create-outline"
              label="Edit notice"
              onPress={() => navigation.navigate('ChangeNotice', { noticeId })}
            />
          )}
          <RoundButton
            icon="share-outline"
            label="Share"
            onPress={() => shareLink(`/notices/${noticeId}`, `${title}: ${group.name}`)}
          />
        </TitleBar>
      }
      footer={<NoticeAction notice={notice} isManager={isManager} />}
    >
      <Card>
        <Text variant="title" role="heading">
          {notice.parts.join(', ')}
        </Text>
        <NoticeBadges notice={notice} />
        <LinkedText text={notice.description} />
      </Card>
      <ListCard>
        <ListRow
          leading={<GroupLogo name={group.name} source={group.logoRef} />}
          title={group.name}
          titleVariant="name"
          subtitle={joinDetails(GROUP_TYPE_LABELS[group.type], group.region)}
          onPress={() => navigation.navigate('GroupPage', { groupId })}
        />
      </ListCard>
      <NoticeDates notice={notice} />
    </ScrollFrame>
  );
}

export function NoticeScreen({ noticeId }: { noticeId: string }): ReactNode {
  return (
    <ResourceGate header={<TitleBar title="Notice" />} resource={useNotice(noticeId)}>
      {(notice) => <NoticeOverview notice={notice} />}
    </ResourceGate>
  );
}
