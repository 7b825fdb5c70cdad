import { useNavigation } from '@react-navigation/native';
import type { PerformerSection } from '@ripieno/core/contracts/publicPerformances';
import { sumBy } from '@ripieno/core/rules/numbers';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useUserId } from '../../../stores/session';

function describeNames({ names, count }: PerformerSection): string {
  const hiddenCount = count - names.length;
  const nameList = names.join(', ');
  return names.length > 0 && hiddenCount > 0
    ? `${nameList} and ${formatCount(hiddenCount, 'other')}`
    : nameList;
}

export function PerformerList({ sections }: { sections: PerformerSection[] }): ReactNode {
  const navigation = useNavigation();
  const isSignedOut = useUserId() === null;
  if (sections.length === 0) return null;
  const performerCount = sumBy(sections, ({ count }) => count);
  return (
    <>
      <SectionHeading title="Performers" note={`${performerCount} on stage`} />
      {isSignedOut && (
        <Banner
          icon="person-circle-outline"
          message="Sign in to see the performers’ names."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      )}
      <ListCard>
        {sections.map((section) => (
          <ListRow
            key={section.part}
            title={section.part ?? 'Other performers'}
            subtitle={describeNames(section)}
            trailing={
              <Text variant="label" color="secondary">
                {section.count}
              </Text>
            }
          />
        ))}
      </ListCard>
    </>
  );
}
