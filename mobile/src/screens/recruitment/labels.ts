import type { Application } from '@ripieno/core/contracts/applications';
import { joinDetails } from '@ripieno/core/rules/text';
import { formatDate } from '@ripieno/core/rules/wallClock';

/** For example "As a guest · Oboe · 8 Jan". */
export function describeApplication({ kind, part, createdAt }: Application): string {
  return joinDetails(`As a ${kind}`, part, formatDate(createdAt, 'd MMM'));
}
