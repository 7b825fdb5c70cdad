import { useNavigation } from '@react-navigation/native';
import type { PublicPerformance } from '@ripieno/core/contracts/publicPerformances';
import type { ReactNode } from 'react';
import { ListCard } from '../../../components/Card';
import { DisclosureIcon } from '../../../components/Icon';
import { SectionHeading } from '../../../components/SectionHeading';
import { Column, Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { ProgrammeLine } from '../../concerts/ProgrammeLine';

export function PublicProgramme({ programme }: Pick<PublicPerformance, 'programme'>): ReactNode {
  const navigation = useNavigation();
  if (programme.length === 0) return null;
  return (
    <>
      <SectionHeading title="Programme" />
      <ListCard>
        {programme.map((item) => {
          const { work } = item;
          const line = (
            <ProgrammeLine key={item.id} item={item} startsAt={null} showsTime={false} />
          );
          if (!work) return line;
          return (
            <Touchable
              key={item.id}
              onPress={() => navigation.navigate('Work', { workId: work.id })}
            >
              <Row>
                <Column fills>{line}</Column>
                <DisclosureIcon />
              </Row>
            </Touchable>
          );
        })}
      </ListCard>
    </>
  );
}
