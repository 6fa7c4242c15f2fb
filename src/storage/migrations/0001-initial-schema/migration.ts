import { queryIndexesSql } from './query-indexes';
import { tablesSql } from './tables';
import { triggersSql } from './triggers';

export const initialSchemaSql = tablesSql + queryIndexesSql + triggersSql;
