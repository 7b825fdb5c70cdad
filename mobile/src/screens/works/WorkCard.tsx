import type { Work } from '@ripieno/core/contracts/works';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { DisclosureIcon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { describeWork } from './labels';

interface WorkCardProps {
  work: Work;
  hidesComposer?: boolean;
  onPress: () => void;
  /** Badges below the title. */
  children?: ReactNode;
}

export function WorkCard({ work, hidesComposer, onPress, children }: WorkCardProps): ReactNode {
  const details = describeWork(work);
  return (
    <Card onPress={onPress}>
      <Row>
        <Column gap="none" fills>
          {!hidesComposer && (
            <Text variant="label" color="accent">
              {work.composer}
            </Text>
          )}
          <Text variant="name">{work.title}</Text>
          {details ? (
            <Text variant="detail" color="secondary">
              {details}
            </Text>
          ) : null}
        </Column>
        <DisclosureIcon />
      </Row>
      {children ? <Row wraps>{children}</Row> : null}
    </Card>
  );
}
