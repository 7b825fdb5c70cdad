import { works } from '../../db/schema/works';

/** Selects a `WorkSummary`. */
export const workSummaryColumns = {
  id: works.id,
  title: works.title,
  composer: works.composer,
  composerSurname: works.composerSurname,
  catalogNo: works.catalogNo,
};

/** Selects a `Work`. */
export const workColumns = {
  ...workSummaryColumns,
  composerId: works.composerId,
  subtitle: works.subtitle,
  genre: works.genre,
  durationMinutes: works.durationMinutes,
  instrumentation: works.instrumentation,
  movements: works.movements,
};
