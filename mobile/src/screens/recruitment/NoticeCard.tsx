import { useNavigation } from '@react-navigation/native';
import type { Notice } from '@ripieno/core/contracts/notices';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { GroupLogo } from '../browse/GroupLogo';
import { GROUP_TYPE_LABELS } from '../groups/labels';
import { NoticeBadges } from './NoticeBadges';

export function NoticeCard({
  notice,
  showsGroup,
}: {
  notice: Notice;
  showsGroup?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const { name, type, region, logoRef } = notice.group;
  return (
    <Card onPress={() => navigation.navigate('Notice', { noticeId: notice.id })}>
      {showsGroup && (
        <Row gap="md">
          <GroupLogo name={name} source={logoRef} />
          <Column gap="none" fills>
            <Text variant="name">{name}</Text>
            <Text variant="detail" color="secondary">
              {joinDetails(GROUP_TYPE_LABELS[type], region)}
            </Text>
          </Column>
        </Row>
      )}
      <Column gap="none">
        <Text variant="heading">{notice.parts.join(', ')}</Text>
        <Text variant="detail" color="secondary" numberOfLines={2}>
          {notice.description}
        </Text>
      </Column>
      <NoticeBadges notice={notice} />
    </Card>
  );
}
