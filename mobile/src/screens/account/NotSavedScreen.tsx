import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ScrollFrame } from '../../components/frames/ScrollFrame';
import { TitleBar } from '../../components/frames/TitleBar';
import { IconText } from '../../components/IconText';
import { Placeholder } from '../../components/states/Placeholder';
import { Text } from '../../components/Text';
import { dismissRefusedWrite, useRefusedWrites } from '../../services/sync';

export function NotSavedScreen(): ReactNode {
  const refusedWrites = useRefusedWrites();
  return (
    <ScrollFrame
      header={<TitleBar title="Not saved" subtitle="Changes that couldn’t be accepted" />}
    >
      {refusedWrites.length === 0 && (
        <Placeholder
          icon="checkmark-done-outline"
          title="Nothing to review"
          message="If a change is ever turned down, it waits here with the reason."
        />
      )}
      {refusedWrites.map(({ id, description, refusal }) => (
        <Card key={id}>
          <Text variant="strong" selectable>
            {description}
          </Text>
          <IconText icon="alert-circle-outline" color="negative" text={refusal} />
          <Button variant="secondary" label="Dismiss" onPress={() => dismissRefusedWrite(id)} />
        </Card>
      ))}
    </ScrollFrame>
  );
}
