import { useNavigation } from '@react-navigation/native';
import type { Composer } from '@ripieno/core/contracts/works';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { describeComposer, PERIOD_TONES } from './labels';

export function ComposerCard({ composer }: { composer: Composer }): ReactNode {
  const navigation = useNavigation();
  const { id, name, period, workCount } = composer;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={name} size={44} tone={period ? PERIOD_TONES[period] : 'neutral'} />}
        title={name}
        titleVariant="name"
        subtitle={[describeComposer(composer), formatCount(workCount, 'work')].join('\n').trim()}
        onPress={() => navigation.navigate('Composer', { composerId: id })}
      />
    </ListCard>
  );
}
